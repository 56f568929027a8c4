import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { useStore } from 'zustand';
import { getQueryClient, queryKeys } from '../src/context/queryClient';
import { ServicesContext } from '../src/context/ServicesContext';
import { SnackbarProvider } from '../src/context/SnackbarContext';
import { getDocumentKind } from '../src/directories/fileTypes';
import { createLinkLookup, resolveImage } from '../src/documents/links';
import { parseDocument } from '../src/documents/parseDocument';
import { loadPartials } from '../src/documents/partials/loadPartials';
import GraphicsProvider from '../src/graphics/GraphicsProvider';
import { DEFAULT_SETTINGS } from '../src/settings/settings';
import DocumentRow from '../src/viewer/blocks/DocumentRow';
import RenderProvider from '../src/viewer/rendered/RenderProvider';
import { createMarkStore } from '../src/viewer/rows/marks';
import { createRowStore, setPartials } from '../src/viewer/rows/rowStore';
import { createServices } from './createServices';
import FakeSandboxHost from './FakeSandboxHost';

function AllRows({ rowStore }) {
  const rows = useStore(rowStore, state => state.rows);
  return rows.map(row => (
    <DocumentRow key={row.key} row={row} isLast={row === rows.at(-1)} />
  ));
}

/** Renders every row of a document, without the screen and its virtualised list. */
export async function renderDocument(
  text: string,
  {
    relPath = 'page.mdx',
    files = {} as Record<string, string>,
    textScale = 1,
    listWidth = 390,
    settings = {},
    isConnected = true,
  } = {},
) {
  const services = { ...createServices(), SandboxHost: FakeSandboxHost };
  services.connectivity.setConnected(isConnected);
  services.folderAccess.addDirectory('docs', files);
  const folder = { id: 'folder', ...(await services.folderAccess.pick()) };
  const queryClient = getQueryClient(services);
  queryClient.setQueryData(queryKeys.settings, {
    ...DEFAULT_SETTINGS,
    ...settings,
  });

  const paths = [...new Set([relPath, ...Object.keys(files)])];
  const documents = paths
    .filter(getDocumentKind)
    .map(path => ({ relPath: path, slug: null, title: null }));
  const assetPaths = paths.filter(path => !getDocumentKind(path));
  const lookup = createLinkLookup(documents, assetPaths);
  const kind = getDocumentKind(relPath);
  const document = parseDocument(text, { relPath, kind });
  const rowStore = createRowStore(document);
  const readText = path => services.folderAccess.read(folder.bookmark, path);
  setPartials(rowStore, await loadPartials(document, { lookup, readText }));

  const environment = {
    rowStore,
    marks: createMarkStore(),
    folder,
    documents,
    textScale,
    listWidth,
    resolveImage: (src, fromRelPath) => resolveImage(lookup, fromRelPath, src),
    onLinkPress: jest.fn(),
    onPassageLongPress: jest.fn(),
    onPassagePress: jest.fn(),
    onMarkerPress: jest.fn(),
  };
  await render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SnackbarProvider>
          <GraphicsProvider>
            <RenderProvider environment={environment}>
              <AllRows rowStore={rowStore} />
            </RenderProvider>
          </GraphicsProvider>
        </SnackbarProvider>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { ...environment, services };
}
