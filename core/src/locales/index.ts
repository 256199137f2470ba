import type { Language } from '../languages';
import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import hi from './hi.json';
import id from './id.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import nl from './nl.json';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import tr from './tr.json';
import uk from './uk.json';
import vi from './vi.json';
import zhHans from './zh-Hans.json';

/** The words that the server says too. The app's own are in `mobile/src/i18n/locales`. */
export const sharedTranslations = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  nl,
  pl,
  ru,
  uk,
  tr,
  ar,
  hi,
  id,
  vi,
  ja,
  ko,
  'zh-Hans': zhHans,
} satisfies Record<Language, unknown>;
export type SharedTranslations = typeof en;
