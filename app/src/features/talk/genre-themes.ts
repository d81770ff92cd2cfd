import type { GenreIcon } from '@atobanashi/contract/features/talk';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Compass from 'lucide-react-native/icons/compass';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import { GENRE_COLORS } from '../../ui/tokens';

/** One tile of a traditional Japanese pattern, and the colour that it is printed in. */
interface Print {
  color: string;
  width: number;
  height: number;
  path: string;
}

const PRINTS = {
  diamonds: {
    color: GENRE_COLORS.moss,
    width: 36,
    height: 24,
    path: 'M0 12 18 0 36 12 18 24ZM9 12 18 6 27 12 18 18Z',
  },
  steam: {
    color: GENRE_COLORS.persimmon,
    width: 24,
    height: 40,
    path: 'M3 0C3 10 9 10 9 20S3 30 3 40M21 0C21 10 15 10 15 20S21 30 21 40',
  },
  waves: {
    color: GENRE_COLORS.indigo,
    width: 32,
    height: 32,
    path:
      'M0 16a16 16 0 0 1 32 0M5 16a11 11 0 0 1 22 0M10 16a6 6 0 0 1 12 0' +
      'M0 16a16 16 0 0 1 16 16a16 16 0 0 1 16-16' +
      'M0 21a11 11 0 0 1 11 11M0 26a6 6 0 0 1 6 6M21 32a11 11 0 0 1 11-11M26 32a6 6 0 0 1 6-6',
  },
  arrows: {
    color: GENRE_COLORS.teal,
    width: 28,
    height: 14,
    path: 'M0 2 14 12 28 2M0 0V14M14 0V14M28 0V14',
  },
  hexagons: {
    color: GENRE_COLORS.wisteria,
    width: 24,
    height: 42,
    path: 'M12 0 24 7V21L12 28 0 21V7ZM12 28V42',
  },
  circles: {
    color: GENRE_COLORS.plum,
    width: 32,
    height: 32,
    path:
      'M0 16a16 16 0 1 0 32 0a16 16 0 1 0-32 0' +
      'M16 0a16 16 0 0 1-16 16a16 16 0 0 1 16 16a16 16 0 0 1 16-16a16 16 0 0 1-16-16',
  },
} satisfies Record<string, Print>;

export const GENRE_THEMES: Record<GenreIcon, { glyph: LucideIcon; print: Print }> = {
  palette: { glyph: Palette, print: PRINTS.diamonds },
  utensils: { glyph: Utensils, print: PRINTS.steam },
  plane: { glyph: Plane, print: PRINTS.waves },
  briefcase: { glyph: Briefcase, print: PRINTS.arrows },
  compass: { glyph: Compass, print: PRINTS.hexagons },
  moon: { glyph: MoonStar, print: PRINTS.circles },
  music: { glyph: Music, print: PRINTS.waves },
  book: { glyph: BookOpen, print: PRINTS.arrows },
  film: { glyph: Clapperboard, print: PRINTS.hexagons },
  paw: { glyph: PawPrint, print: PRINTS.steam },
  leaf: { glyph: Leaf, print: PRINTS.diamonds },
  sparkles: { glyph: Sparkles, print: PRINTS.circles },
};
