import { launcher as ar } from './ar';
import { launcher as de } from './de';
import { launcher as en } from './en';
import { launcher as es } from './es';
import { launcher as fr } from './fr';
import { launcher as hi } from './hi';
import { launcher as id } from './id';
import { launcher as it } from './it';
import { launcher as pt } from './pt';
import { launcher as ru } from './ru';
import { launcher as tr } from './tr';
import { launcher as zh } from './zh';

export const LAUNCHER_TEXTS = { ar, de, en, es, fr, hi, id, it, pt, ru, tr, zh };
