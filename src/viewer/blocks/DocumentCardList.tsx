import { listCardDocuments } from '../../documents/components/listCardDocuments';
import { getBaseName } from '../../utils/paths';
import { useRenderEnvironment } from '../rows/RenderContext';
import type { RowOfType } from '../rows/types';
import LinkList from './LinkList';

interface DocumentCardListProps {
  row: RowOfType<'cardList'>;
}

export default function DocumentCardList({ row }: DocumentCardListProps) {
  const { documents, rowStore } = useRenderEnvironment();
  const { relPath } = rowStore.getState().document.origin;
  return (
    <LinkList
      passage={row.passage}
      emptyMessage="This section has no other pages."
      links={listCardDocuments(documents, relPath).map(document => ({
        label: document.title ?? getBaseName(document.relPath),
        href: `/${document.relPath.split('/').map(encodeURIComponent).join('/')}`,
        depth: 0,
      }))}
    />
  );
}
