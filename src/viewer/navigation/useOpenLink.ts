import { useLatestCallback } from '../../components/useLatestCallback';
import { useConfirm } from '../../context/ConfirmContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { resolveLink, type LinkLookup } from '../../documents/links';
import { createPosition } from '../position/positionStore';
import type { Passage } from '../rows/marks';
import { getLinkFailureMessage } from './getLinkFailureMessage';
import type { ViewerNavigation } from './useViewerNavigation';

/** Keeps the dialog's buttons on screen. The host is at the start of a URL. */
const MAX_DISPLAYED_URL_LENGTH = 300;

/** Returns the handler for a link in `origin`. */
export function useOpenLink(lookup: LinkLookup, navigation: ViewerNavigation) {
  const services = useServices();
  const confirm = useConfirm();
  const showMessage = useSnackbar();

  async function openExternalUrl(url: string) {
    const isConfirmed = await confirm({
      title: 'Open this link outside Pilcrow?',
      message:
        url.length > MAX_DISPLAYED_URL_LENGTH
          ? `${url.slice(0, MAX_DISPLAYED_URL_LENGTH)}…`
          : url,
      confirmLabel: 'Open',
    });
    if (isConfirmed) {
      await services
        .openUrl(url)
        .catch(() => showMessage('No app on this device can open the link.'));
    }
  }

  function openDocumentLink(
    relPath: string,
    anchor: string | null,
    origin: Passage,
  ) {
    const openRelPath = navigation.location.relPath;
    // A link from a partial to itself stays on the page that includes it.
    const isSamePage = relPath === origin.relPath;
    const linkPosition = createPosition(openRelPath, origin.hostLine, {
      relPath: origin.relPath,
      line: origin.startLine,
    });
    navigation.pushLocation(
      {
        relPath: isSamePage ? openRelPath : relPath,
        anchor: anchor ?? undefined,
        line: isSamePage && anchor === null ? 1 : undefined,
      },
      { ...linkPosition, hasContext: true },
    );
  }

  return useLatestCallback((href: string, origin: Passage) => {
    const target = resolveLink(lookup, origin.relPath, href);
    if (target.type === 'document') {
      openDocumentLink(target.relPath, target.anchor, origin);
    } else if (target.type === 'external') {
      void openExternalUrl(target.url);
    } else {
      showMessage(getLinkFailureMessage(target));
    }
  });
}
