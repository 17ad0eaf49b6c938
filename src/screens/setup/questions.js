import { i18n } from '../../i18n';

const ENTRY_TOPICS = ['hours', 'address'];
const MAX_QUESTION_COUNT = 3;
// A page's title usually ends with the site's name, as in "Delivery | Lemon Tree Bakery".
const PAGE_TITLE_SEPARATOR = /\s[|·–—-]\s/;

function buildQuestion({ type, title }) {
  const t = i18n.getFixedT(null, 'setup');
  if (title.endsWith('?')) {
    return title;
  }
  const topic = ENTRY_TOPICS.find((name) => t(`topics.${name}.title`) === title);
  if (topic) {
    return t(`questions.${topic}`);
  }
  const subject = type === 'page' ? title.split(PAGE_TITLE_SEPARATOR)[0] : title;
  return t(`questions.${type}`, { subject });
}

/** Returns questions that a customer would ask about the `subjects` that the bot was taught. */
export function listSuggestedQuestions(subjects) {
  return [...new Set(subjects.map(buildQuestion))].slice(0, MAX_QUESTION_COUNT);
}
