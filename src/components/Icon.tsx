import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Code from 'lucide-react-native/icons/code';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileCode from 'lucide-react-native/icons/file-code';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Folder from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderX from 'lucide-react-native/icons/folder-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Link2 from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WholeWord from 'lucide-react-native/icons/whole-word';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTheme, type ColorRole } from '../theme';

const GLYPHS = {
  back: ArrowLeft,
  book: BookOpen,
  caseSensitive: CaseSensitive,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  close: X,
  cloud: Cloud,
  cloudDownload: CloudDownload,
  cloudOff: CloudOff,
  code: Code,
  copy: Copy,
  database: Database,
  download: Download,
  edit: Pencil,
  error: CircleAlert,
  expand: Maximize2,
  externalLink: ExternalLink,
  fileCode: FileCode,
  fileError: FileExclamationPoint,
  fileImport: FileInput,
  fileMissing: FileX,
  fileSearch: FileSearch,
  fileText: FileText,
  folder: Folder,
  folderAdd: FolderPlus,
  folderError: FolderX,
  folderLocked: FolderLock,
  folderOpen: FolderOpen,
  forward: ArrowRight,
  hourglass: Hourglass,
  imageOff: ImageOff,
  info: Info,
  link: Link2,
  more: EllipsisVertical,
  note: MessageSquareText,
  outline: List,
  panel: PanelLeft,
  privacy: ShieldCheck,
  refresh: RefreshCw,
  search: Search,
  searchEmpty: SearchX,
  settings: Settings,
  share: Share,
  trash: Trash,
  undo: Undo2,
  warning: TriangleAlert,
  wholeWord: WholeWord,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
} satisfies Record<string, LucideIcon>;

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible label. */
export default function Icon({
  name,
  color = 'onSurface',
  size = 22,
}: IconProps) {
  const { colors } = useTheme();
  const Glyph = GLYPHS[name];
  return <Glyph color={colors[color]} size={size} aria-hidden />;
}
