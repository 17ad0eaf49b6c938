import { createAccountLabel, createElement, createEntry, createTable } from './elements.js';

const POLL_INTERVAL_MS = 500;

const getElement = (id) => document.getElementById(id);
const accountForm = getElement('account-form');
const messageForm = getElement('message-form');
const commentForm = getElement('comment-form');
const renderedData = new WeakMap();

let state;
// An account's id or a table's title.
let selectedKey;

/** Leaves an unchanged element alone, so that focus, scrolling and playback survive a poll. */
function renderChildren(element, data, createChildren) {
  const serializedData = JSON.stringify(data);
  if (renderedData.get(element) === serializedData) return;
  renderedData.set(element, serializedData);
  element.replaceChildren(...createChildren());
  if (element.role === 'log') element.scrollTop = element.scrollHeight;
}

function renderList(element, items, createItem) {
  renderChildren(element, items, () => items.flatMap(createItem));
}

function getProviderTitle(account) {
  return state.providers.find(({ id }) => id === account.provider).title;
}

function createNavigationButton(key, ...children) {
  const onclick = () => {
    selectedKey = key;
    renderConsole();
  };
  return createElement(
    'button',
    { onclick, ariaCurrent: String(key === selectedKey) },
    ...children,
  );
}

function createAccountButton(account) {
  const title = getProviderTitle(account);
  const tile = createElement(
    'span',
    { className: `provider-tile ${account.provider}`, ariaHidden: 'true' },
    title[0],
  );
  return createNavigationButton(account.id, tile, createAccountLabel(account, title, 'span'));
}

function renderNavigation() {
  const tables = state.tables.map(({ title, rows }) => [title, rows.length]);
  renderChildren(getElement('navigation'), [state.accounts, tables, selectedKey], () => [
    createElement('h2', {}, 'Accounts'),
    ...state.accounts.map(createAccountButton),
    createElement('h2', {}, 'Sent by the server'),
    ...tables.map(([title, rowCount]) =>
      createNavigationButton(title, title, createElement('small', {}, rowCount)),
    ),
  ]);
}

function renderAccount(account) {
  const messages = state.messages.filter(({ accountId }) => accountId === account.id);
  const comments = state.comments.filter(({ accountId }) => accountId === account.id);
  const customerNames = [...new Set(messages.map(({ customerName }) => customerName))];
  renderList(getElement('heading'), [account], () =>
    createAccountLabel(account, getProviderTitle(account), 'h2'),
  );
  renderList(
    getElement('connection-fields'),
    Object.entries(account.connectionFields),
    ([name, value]) => [createElement('dt', {}, name), createElement('dd', {}, value)],
  );
  renderList(getElement('customer-names'), customerNames, (name) => new Option(name));
  renderList(
    getElement('messages'),
    messages.filter(({ customerName }) => customerName === messageForm.customerName.value),
    createEntry,
  );
  renderList(
    getElement('comments'),
    comments.filter(({ postId }) => postId === commentForm.postId.value),
    createEntry,
  );
  commentForm.hidden = !account.hasComments;
}

function renderConsole() {
  const account = state.accounts.find(({ id }) => id === selectedKey);
  renderNavigation();
  renderList(accountForm.provider, state.providers, ({ id, title }) => new Option(title, id));
  renderList(commentForm.postId, state.posts, ({ id, caption }) => new Option(caption, id));
  getElement('account-view').hidden = !account;
  getElement('table-view').hidden = Boolean(account);
  getElement('revoke-button').hidden = !account || account.isRevoked;
  getElement('connection-fields').hidden =
    Object.keys(account?.connectionFields ?? {}).length === 0;
  if (account) {
    renderAccount(account);
    return;
  }
  const table = state.tables.find(({ title }) => title === selectedKey) ?? state.tables[0];
  renderList(getElement('heading'), [table.title], (title) => createElement('h2', {}, title));
  renderList(getElement('table-view'), [table], createTable);
}

async function requestJson(path, options) {
  const response = await fetch(`/api/${path}`, options);
  if (!response.ok) throw new Error(`The simulator answered ${response.status}. See its log.`);
  return response.json();
}

async function refreshState() {
  state = await requestJson('state');
  selectedKey ??= state.accounts[0]?.id;
  renderConsole();
}

function postForm(path, body) {
  return requestJson(path, { method: 'POST', body });
}

function addAction(element, eventName, runAction) {
  element.addEventListener(eventName, async (event) => {
    event.preventDefault();
    getElement('error').hidden = true;
    try {
      await runAction();
      await refreshState();
    } catch (error) {
      Object.assign(getElement('error'), { hidden: false, textContent: error.message });
    }
  });
}

addAction(accountForm, 'submit', async () => {
  selectedKey = (await postForm('accounts', new FormData(accountForm))).id;
});
addAction(messageForm, 'submit', async () => {
  if (!messageForm.text.value && !messageForm.file.value) return;
  await postForm(`accounts/${selectedKey}/messages`, new FormData(messageForm));
  messageForm.text.value = messageForm.file.value = '';
});
addAction(commentForm, 'submit', async () => {
  const body = new FormData(commentForm);
  body.set('customerName', messageForm.customerName.value);
  await postForm(`accounts/${selectedKey}/comments`, body);
  commentForm.text.value = '';
});
addAction(getElement('revoke-button'), 'click', () => postForm(`accounts/${selectedKey}/revoke`));
messageForm.customerName.addEventListener('input', renderConsole);
commentForm.postId.addEventListener('change', renderConsole);

await refreshState();
setInterval(refreshState, POLL_INTERVAL_MS);
