import { panel as ar } from './ar';
import { panel as de } from './de';
import { panel as en } from './en';
import { panel as es } from './es';
import { panel as fr } from './fr';
import { panel as hi } from './hi';
import { panel as id } from './id';
import { panel as it } from './it';
import { panel as pt } from './pt';
import { panel as ru } from './ru';
import { panel as tr } from './tr';
import { panel as zh } from './zh';

export const PANEL_TEXTS = { ar, de, en, es, fr, hi, id, it, pt, ru, tr, zh };
