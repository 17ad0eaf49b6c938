import { injectPagedEndpoint } from '../../../api/pagination';
import { usePagedList } from '../../../hooks';

const questionPages = injectPagedEndpoint('listUnansweredQuestions');

export function useUnansweredQuestions() {
  return usePagedList(questionPages);
}
