import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Apple from 'lucide-react-native/icons/apple';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Avocado from 'lucide-react-native/icons/avocado';
import Banana from 'lucide-react-native/icons/banana';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import Broccoli from 'lucide-react-native/icons/broccoli';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import Cheese from 'lucide-react-native/icons/cheese';
import Cherry from 'lucide-react-native/icons/cherry';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Fish from 'lucide-react-native/icons/fish';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Hand from 'lucide-react-native/icons/hand';
import HandFist from 'lucide-react-native/icons/hand-fist';
import HandGrab from 'lucide-react-native/icons/hand-grab';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Milk from 'lucide-react-native/icons/milk';
import Minus from 'lucide-react-native/icons/minus';
import Nut from 'lucide-react-native/icons/nut';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Soup from 'lucide-react-native/icons/soup';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import X from 'lucide-react-native/icons/x';

/** These names are stored in diaries: add names, but never rename or remove one. */
const CATEGORY_ICONS = {
  broccoli: Broccoli,
  apple: Apple,
  fish: Fish,
  wheat: Wheat,
  bean: Bean,
  avocado: Avocado,
  nut: Nut,
  milk: Milk,
  'glass-water': GlassWater,
  sprout: Sprout,
  carrot: Carrot,
  cherry: Cherry,
  egg: Egg,
  soup: Soup,
  grape: Grape,
  salad: Salad,
  shrimp: Shrimp,
  cookie: Cookie,
  coffee: Coffee,
  croissant: Croissant,
  citrus: Citrus,
  banana: Banana,
  'leafy-green': LeafyGreen,
  beef: Beef,
  drumstick: Drumstick,
  cheese: Cheese,
  sandwich: Sandwich,
  candy: Candy,
  'cup-soda': CupSoda,
  utensils: Utensils,
};

export const ICONS = {
  ...CATEGORY_ICONS,
  'alarm-clock': AlarmClock,
  archive: Archive,
  'archive-restore': ArchiveRestore,
  'arrow-down': ArrowDown,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  bell: Bell,
  'bell-off': BellOff,
  'book-open': BookOpen,
  'calendar-days': CalendarDays,
  'chart-column': ChartColumn,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-question-mark': CircleQuestionMark,
  ellipsis: Ellipsis,
  eye: Eye,
  'eye-off': EyeOff,
  'file-text': FileText,
  hand: Hand,
  'hand-fist': HandFist,
  'hand-grab': HandGrab,
  'hand-helping': HandHelping,
  'heart-pulse': HeartPulse,
  info: Info,
  languages: Languages,
  lightbulb: Lightbulb,
  minus: Minus,
  pencil: Pencil,
  plus: Plus,
  pointer: Pointer,
  repeat: Repeat,
  'rotate-ccw': RotateCcw,
  scale: Scale,
  search: Search,
  'search-x': SearchX,
  settings: Settings,
  share: Share,
  'shield-check': ShieldCheck,
  smartphone: Smartphone,
  target: Target,
  'thumbs-up': ThumbsUp,
  trash: Trash,
  'triangle-alert': TriangleAlert,
  x: X,
};

export type IconName = keyof typeof ICONS;

export const CATEGORY_ICON_NAMES = Object.keys(CATEGORY_ICONS) as readonly IconName[];

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(ICONS, name);
}

/** Returns `storedName` as an icon name; an unknown value gives a generic icon. */
export function resolveIconName(storedName: string): IconName {
  return isIconName(storedName) ? storedName : 'utensils';
}
