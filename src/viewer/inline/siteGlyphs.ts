import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Blocks from 'lucide-react-native/icons/blocks';
import Book from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Bot from 'lucide-react-native/icons/bot';
import Box from 'lucide-react-native/icons/box';
import Braces from 'lucide-react-native/icons/braces';
import Brain from 'lucide-react-native/icons/brain';
import Bug from 'lucide-react-native/icons/bug';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clipboard from 'lucide-react-native/icons/clipboard';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Compass from 'lucide-react-native/icons/compass';
import Component from 'lucide-react-native/icons/component';
import Copy from 'lucide-react-native/icons/copy';
import Cpu from 'lucide-react-native/icons/cpu';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileIcon from 'lucide-react-native/icons/file';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Folder from 'lucide-react-native/icons/folder';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Frame from 'lucide-react-native/icons/frame';
import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hammer from 'lucide-react-native/icons/hammer';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Key from 'lucide-react-native/icons/key';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import Laptop from 'lucide-react-native/icons/laptop';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import Moon from 'lucide-react-native/icons/moon';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Move from 'lucide-react-native/icons/move';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import Palette from 'lucide-react-native/icons/palette';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelRight from 'lucide-react-native/icons/panel-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Quote from 'lucide-react-native/icons/quote';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rocket from 'lucide-react-native/icons/rocket';
import Route from 'lucide-react-native/icons/route';
import Rss from 'lucide-react-native/icons/rss';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Share2 from 'lucide-react-native/icons/share-2';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import Target from 'lucide-react-native/icons/target';
import Terminal from 'lucide-react-native/icons/terminal';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import Webhook from 'lucide-react-native/icons/webhook';
import Workflow from 'lucide-react-native/icons/workflow';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

/** Each glyph with its names in Lucide, Font Awesome, Material, Octicons and Starlight. */
export const SITE_GLYPHS: [glyph: LucideIcon, names: string][] = [
  [Activity, 'activity'],
  [Archive, 'archive'],
  [ArrowDown, 'arrow-down down-arrow'],
  [ArrowLeft, 'arrow-left left-arrow'],
  [ArrowLeftRight, 'arrow-left-right'],
  [ArrowRight, 'arrow-right right-arrow'],
  [ArrowUp, 'arrow-up up-arrow'],
  [Award, 'award trophy'],
  [BadgeCheck, 'badge-check verified'],
  [Ban, 'ban'],
  [Bell, 'bell'],
  [Blocks, 'blocks cubes'],
  [Book, 'book'],
  [BookOpen, 'book-open open-book'],
  [Bookmark, 'bookmark'],
  [Bot, 'bot robot'],
  [Box, 'box cube'],
  [Braces, 'braces brackets-curly json'],
  [Brain, 'brain'],
  [Bug, 'bug'],
  [Building, 'building'],
  [Calendar, 'calendar'],
  [Camera, 'camera'],
  [ChartLine, 'chart-line chart graph analytics'],
  [Check, 'check approve-check done'],
  [CheckCheck, 'check-check check-all'],
  [ChevronDown, 'chevron-down down-caret'],
  [ChevronLeft, 'chevron-left left-caret'],
  [ChevronRight, 'chevron-right right-caret'],
  [ChevronUp, 'chevron-up up-caret'],
  [Circle, 'circle checkbox-blank-circle'],
  [CircleAlert, 'circle-alert circle-exclamation error'],
  [CircleCheck, 'circle-check check-circle approve-check-circle'],
  [
    CircleQuestionMark,
    'circle-question-mark circle-help circle-question help question',
  ],
  [CircleX, 'circle-x circle-xmark'],
  [Clipboard, 'clipboard'],
  [Clock, 'clock time timer'],
  [Cloud, 'cloud'],
  [Code, 'code js html5 css3 language'],
  [Columns3, 'columns-3 columns'],
  [Compass, 'compass'],
  [Component, 'component'],
  [Copy, 'copy clone'],
  [Cpu, 'cpu microchip'],
  [CreditCard, 'credit-card'],
  [Database, 'database'],
  [Download, 'download'],
  [Ellipsis, 'ellipsis dots-horizontal dots'],
  [EllipsisVertical, 'ellipsis-vertical dots-vertical'],
  [
    ExternalLink,
    'external-link external arrow-up-right-from-square open-in-new',
  ],
  [Eye, 'eye'],
  [EyeOff, 'eye-off eye-slash'],
  [FileIcon, 'file'],
  [FileCode, 'file-code'],
  [FileText, 'file-text document file-lines'],
  [Flag, 'flag'],
  [Flame, 'flame fire'],
  [FlaskConical, 'flask-conical flask'],
  [Folder, 'folder'],
  [FolderTree, 'folder-tree file-tree sitemap'],
  [Frame, 'frame'],
  [Funnel, 'funnel filter'],
  [Gauge, 'gauge speedometer'],
  [GitBranch, 'git-branch code-branch github gitlab git'],
  [GitMerge, 'git-merge'],
  [GitPullRequest, 'git-pull-request'],
  [Globe, 'globe earth web'],
  [GraduationCap, 'graduation-cap'],
  [GripVertical, 'grip-vertical'],
  [Hammer, 'hammer'],
  [Handshake, 'handshake'],
  [Heart, 'heart'],
  [House, 'house home'],
  [ImageIcon, 'image images'],
  [Inbox, 'inbox'],
  [Info, 'info information circle-info'],
  [Key, 'key'],
  [Keyboard, 'keyboard'],
  [Languages, 'languages translate'],
  [Laptop, 'laptop'],
  [Layers, 'layers layer-group'],
  [LayoutGrid, 'layout-grid layout grid'],
  [Leaf, 'leaf'],
  [LifeBuoy, 'life-buoy life-ring'],
  [Lightbulb, 'lightbulb'],
  [Link, 'link'],
  [List, 'list list-format'],
  [ListOrdered, 'list-ordered list-ol'],
  [ListTree, 'list-tree'],
  [Lock, 'lock padlock'],
  [Mail, 'mail envelope email'],
  [MapIcon, 'map'],
  [MapPin, 'map-pin location-dot'],
  [Menu, 'menu bars'],
  [MessageCircle, 'message-circle comment'],
  [
    MessageSquare,
    'message-square message messages-square comments chat discord slack',
  ],
  [Minus, 'minus'],
  [Monitor, 'monitor desktop display'],
  [Moon, 'moon'],
  [MousePointer2, 'mouse-pointer-2 mouse-pointer'],
  [Move, 'move'],
  [Newspaper, 'newspaper'],
  [Package, 'package'],
  [Palette, 'palette paintbrush'],
  [PanelLeft, 'panel-left'],
  [PanelRight, 'panel-right'],
  [Pencil, 'pencil pen edit square-pen'],
  [Play, 'play'],
  [Plug, 'plug connection'],
  [Plus, 'plus add'],
  [Puzzle, 'puzzle'],
  [Quote, 'quote'],
  [RefreshCw, 'refresh-cw refresh sync rotate'],
  [Rocket, 'rocket'],
  [Route, 'route'],
  [Rss, 'rss'],
  [Scale, 'scale'],
  [Search, 'search magnify magnifier magnifying-glass'],
  [Send, 'send paper-plane'],
  [Server, 'server'],
  [Settings, 'settings setting gear gears cog sliders'],
  [Shapes, 'shapes'],
  [Share2, 'share-2 share'],
  [Shield, 'shield'],
  [ShieldCheck, 'shield-check'],
  [Smartphone, 'smartphone mobile phone'],
  [Sparkles, 'sparkles wand'],
  [Square, 'square'],
  [Star, 'star starlight'],
  [Sun, 'sun'],
  [Table, 'table'],
  [Tag, 'tag tags'],
  [Target, 'target goal bullseye'],
  [Terminal, 'terminal square-terminal console'],
  [TextAlignStart, 'text-align-start text align-left'],
  [ThumbsUp, 'thumbs-up'],
  [ToggleRight, 'toggle-right toggle'],
  [Trash, 'trash'],
  [TriangleAlert, 'triangle-alert warning alert triangle-exclamation'],
  [Type, 'type font format-font'],
  [Upload, 'upload'],
  [User, 'user account person'],
  [Users, 'users people'],
  [Video, 'video youtube'],
  [Webhook, 'webhook'],
  [Workflow, 'workflow'],
  [Wrench, 'wrench tools screwdriver-wrench'],
  [X, 'x close xmark'],
  [Zap, 'zap bolt lightning'],
];
