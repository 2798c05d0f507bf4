const CHANNEL_LABELS = { email: 'E-mail', sms: 'SMS', push: 'Push' };
const COPIED_LABEL_MS = 1500;

const filters = document.querySelector('#filters');
const messageList = document.querySelector('#messages');

function cloneTemplate(selector) {
  return document.querySelector(selector).content.firstElementChild.cloneNode(true);
}

async function fetchJson(path) {
  const response = await fetch(path);
  return response.json();
}

function copyOnClick(button, text) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(text);
    button.textContent = 'Copied';
    setTimeout(() => (button.textContent = 'Copy'), COPIED_LABEL_MS);
  });
}

// Messages contain user input, so every value is set through textContent.
function renderMessage({ channel, recipient, title, body, code, url, receivedAt }) {
  const item = cloneTemplate('#message-template');
  item.dataset.channel = channel;
  item.querySelector('.channel').textContent = CHANNEL_LABELS[channel];
  item.querySelector('.recipient').textContent = recipient;
  item.querySelector('time').textContent = new Date(receivedAt).toLocaleTimeString();
  item.querySelector('.title').textContent = title;
  item.querySelector('.title').hidden = !title;
  item.querySelector('.body').textContent = body;
  item.querySelector('.code').textContent = code;
  item.querySelector('.code-row').hidden = !code;
  copyOnClick(item.querySelector('button'), code);
  if (url) item.querySelector('a').href = url;
  else item.querySelector('a').remove();
  return item;
}

function renderLogin({ contact, description }) {
  const item = cloneTemplate('#login-template');
  item.querySelector('strong').textContent = contact;
  item.querySelector('p').textContent = description;
  copyOnClick(item.querySelector('button'), contact);
  return item;
}

async function refreshMessages() {
  const messages = await fetchJson('/messages');
  const selectedChannel = filters.elements.channel.value;
  const visibleMessages = messages.filter(({ channel }) => !selectedChannel || channel === selectedChannel);
  messageList.replaceChildren(...visibleMessages.map(renderMessage));
  document.querySelector('#empty-state').hidden = visibleMessages.length > 0;
}

const events = new EventSource('/events');
events.addEventListener('open', refreshMessages);
events.addEventListener('message', refreshMessages);
filters.addEventListener('change', refreshMessages);

const logins = await fetchJson('/logins');
document.querySelector('#logins').replaceChildren(...logins.map(renderLogin));
