import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ToolHue } from './tool-accents';

export const TOOL_CATEGORY_TITLES = {
  loans: 'Loans, savings and pay',
  shopping: 'Shopping and travel',
  everyday: 'Everyday',
  utilities: 'Utilities',
} as const;

export type ToolCategory = keyof typeof TOOL_CATEGORY_TITLES;

export type ToolDetails = {
  title: string;
  description: string;
  icon: keyof typeof Ionicons.glyphMap;
  category: ToolCategory;
  hue: ToolHue;
  /** Search terms besides the words of `title` and `description`. */
  synonyms: readonly string[];
};

const DETAILS_BY_ID = {
  mortgage: {
    title: 'Mortgage',
    description: 'Payment and schedule',
    icon: 'home-outline',
    category: 'loans',
    hue: 'indigo',
    synonyms: ['loan', 'house', 'home', 'amortization', 'PMI', 'EMI', 'interest', 'refinance'],
  },
  'auto-loan': {
    title: 'Auto loan',
    description: 'Trade-in and tax',
    icon: 'car-sport-outline',
    category: 'loans',
    hue: 'sky',
    synonyms: ['car', 'vehicle', 'financing', 'payment', 'EMI', 'interest'],
  },
  'credit-card-payoff': {
    title: 'Credit card',
    description: 'Time to pay it off',
    icon: 'card-outline',
    category: 'loans',
    hue: 'rose',
    synonyms: ['debt', 'payoff', 'APR', 'balance', 'loan', 'interest'],
  },
  'compound-interest': {
    title: 'Compound interest',
    description: 'Watch savings grow',
    icon: 'trending-up-outline',
    category: 'loans',
    hue: 'emerald',
    synonyms: ['investment', 'deposit', 'future value', 'APY', 'return'],
  },
  retirement: {
    title: 'Retirement',
    description: '401(k) with match',
    icon: 'umbrella-outline',
    category: 'loans',
    hue: 'violet',
    synonyms: ['pension', 'IRA', 'savings', 'nest egg', 'planner'],
  },
  paycheck: {
    title: 'Paycheck',
    description: 'Take-home pay',
    icon: 'wallet-outline',
    category: 'loans',
    hue: 'green',
    synonyms: ['salary', 'wage', 'hourly', 'income', 'tax', 'net', 'gross', 'payroll'],
  },
  tip: {
    title: 'Tip',
    description: 'Tip and split a bill',
    icon: 'restaurant-outline',
    category: 'shopping',
    hue: 'orange',
    synonyms: ['gratuity', 'restaurant', 'dinner', 'check', 'share'],
  },
  discount: {
    title: 'Discount',
    description: 'Sale price and tax',
    icon: 'pricetag-outline',
    category: 'shopping',
    hue: 'pink',
    synonyms: ['coupon', 'percent off', 'savings', 'markdown', 'deal'],
  },
  fuel: {
    title: 'Fuel cost',
    description: 'Price a road trip',
    icon: 'speedometer-outline',
    category: 'shopping',
    hue: 'cyan',
    synonyms: ['gas', 'petrol', 'diesel', 'mileage', 'MPG', 'car', 'drive', 'tolls'],
  },
  'unit-price': {
    title: 'Unit price',
    description: 'Find the better buy',
    icon: 'scale-outline',
    category: 'shopping',
    hue: 'fuchsia',
    synonyms: ['compare', 'grocery', 'cheapest', 'value', 'bulk', 'deal'],
  },
  'unit-converter': {
    title: 'Unit converter',
    description: 'Length, mass and more',
    icon: 'swap-horizontal-outline',
    category: 'everyday',
    hue: 'teal',
    synonyms: [
      'convert',
      'conversion',
      'metric',
      'imperial',
      'weight',
      'temperature',
      'volume',
      'area',
      'speed',
      'miles',
      'inches',
      'Celsius',
    ],
  },
  percentage: {
    title: 'Percentage',
    description: 'Change, tax and margin',
    icon: 'pie-chart-outline',
    category: 'everyday',
    hue: 'blue',
    synonyms: ['percent', '%', 'increase', 'decrease', 'markup', 'VAT', 'GST'],
  },
  gpa: {
    title: 'GPA',
    description: 'Grade point average',
    icon: 'school-outline',
    category: 'everyday',
    hue: 'violet',
    synonyms: ['grades', 'school', 'college', 'courses', 'credits', 'semester'],
  },
  'bmi-bmr': {
    title: 'BMI and BMR',
    description: 'Weight and calories',
    icon: 'fitness-outline',
    category: 'everyday',
    hue: 'rose',
    synonyms: ['body mass index', 'health', 'diet', 'metabolism', 'TDEE', 'height'],
  },
  date: {
    title: 'Date',
    description: 'Days between dates',
    icon: 'calendar-outline',
    category: 'everyday',
    hue: 'sky',
    synonyms: ['age', 'calendar', 'business days', 'weeks', 'deadline', 'duration'],
  },
  'aspect-ratio': {
    title: 'Aspect ratio',
    description: 'Resize in proportion',
    icon: 'resize-outline',
    category: 'everyday',
    hue: 'indigo',
    synonyms: ['screen', 'image', 'photo', 'video', 'resolution', 'pixels', '16:9'],
  },
  password: {
    title: 'Password',
    description: 'Strong and random',
    icon: 'key-outline',
    category: 'utilities',
    hue: 'emerald',
    synonyms: ['generator', 'passcode', 'security', 'secret'],
  },
  'egg-timer': {
    title: 'Egg timer',
    description: 'Soft, jammy or hard',
    icon: 'egg-outline',
    category: 'utilities',
    hue: 'amber',
    synonyms: ['boil', 'cooking', 'kitchen', 'countdown', 'alarm'],
  },
} satisfies Record<string, ToolDetails>;

export type ToolId = keyof typeof DETAILS_BY_ID;

export const TOOL_CATALOG: Record<ToolId, ToolDetails> = DETAILS_BY_ID;

/** The order of the carousel's pages. */
export const TOOL_IDS = Object.keys(TOOL_CATALOG) as ToolId[];
