import { StyleSheet } from 'react-native';
import type { PartialFailureReason } from '../../documents/partials/types';
import { space } from '../../theme';
import InlineText from '../inline/InlineText';
import Notice from '../inline/Notice';
import type { Row } from '../rows/types';
import CalloutTitle from './CalloutTitle';
import CardBlock from './CardBlock';
import CodeBlock from './CodeBlock';
import ContentsList from './ContentsList';
import DisclosureHeader from './DisclosureHeader';
import DocumentCardList from './DocumentCardList';
import EntryHeader from './EntryHeader';
import FileTreeBlock from './FileTreeBlock';
import GraphicBlock from './GraphicBlock';
import LabelChip from './LabelChip';
import LinkButton from './LinkButton';
import PassageView from './PassageView';
import PlaceholderHeader from './PlaceholderHeader';
import Rule from './Rule';
import TabBar from './TabBar';
import TableBlock from './TableBlock';

const INCLUDE_MESSAGES: Record<PartialFailureReason | 'loading', string> = {
  loading: 'Loading the included file…',
  missing: 'Included file not found in this folder',
  outside: 'Included file is outside this folder',
  unreadable: 'Included file could not be read',
  cycle: 'This file includes itself',
  tooLarge: 'Too much included text to show',
};

/** Returns the content of a row, inside its frames. */
export function renderRowContent(row: Row) {
  switch (row.type) {
    case 'paragraph':
    case 'heading':
    case 'label':
      return (
        <PassageView passage={row.passage}>
          <InlineText
            source={row.source}
            variant={row.variant}
            alignment={row.alignment}
            isHeading={row.type === 'heading'}
            isWholePassage
          />
        </PassageView>
      );
    case 'code':
      return <CodeBlock row={row} />;
    case 'table':
      return <TableBlock row={row} />;
    case 'fileTree':
      return <FileTreeBlock row={row} />;
    case 'math':
    case 'diagram':
      return <GraphicBlock row={row} />;
    case 'calloutTitle':
      return <CalloutTitle row={row} />;
    case 'disclosure':
      return <DisclosureHeader row={row} />;
    case 'card':
      return <CardBlock row={row} />;
    case 'entry':
      return <EntryHeader row={row} />;
    case 'link':
      return <LinkButton row={row} />;
    case 'contents':
      return <ContentsList row={row} />;
    case 'cardList':
      return <DocumentCardList row={row} />;
    case 'placeholder':
      return <PlaceholderHeader row={row} />;
    case 'tabs':
      return (
        <>
          <TabBar tabs={row.tabs} />
          <Rule />
        </>
      );
    case 'badge':
      return (
        <PassageView passage={row.passage} style={styles.badge}>
          <LabelChip label={row.model.label} tone={row.model.tone} />
        </PassageView>
      );
    case 'include':
      return (
        <PassageView passage={row.passage}>
          <Notice
            icon={row.status === 'loading' ? 'fileText' : 'fileMissing'}
            caption={row.path}
            message={INCLUDE_MESSAGES[row.status]}
          />
        </PassageView>
      );
    case 'divider':
      return <Rule role="separator" style={styles.divider} />;
  }
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row' },
  divider: { marginVertical: space.sm },
});
