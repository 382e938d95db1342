import { sendAction } from './api.js';
import { listenToControl, showControlValue, showPill } from './formControls.js';

const CONNECTION_TONES = { connected: 'success', failed: 'warning' };
const container = document.querySelector('#implementCards');
const template = document.querySelector('#implementTemplate');
const cardsById = new Map();

function createCard(id) {
  const element = template.content.firstElementChild.cloneNode(true);
  const parts = Object.fromEntries(
    [...element.querySelectorAll('[data-part]')].map((part) => [part.dataset.part, part]),
  );
  const path = `/implements/${id}`;
  const sendHeldRate = () =>
    sendAction(path, { heldRate: parts.isRateHeld.checked ? parts.heldRate.valueAsNumber : null });
  listenToControl(parts.isRateHeld, sendHeldRate);
  listenToControl(parts.isManualMode, (isManualMode) => sendAction(path, { isManualMode }));
  listenToControl(parts.alarm, (alarm) => sendAction(path, { alarm }));
  parts.heldRate.addEventListener('change', sendHeldRate);
  parts.restart.addEventListener('click', () => sendAction(`${path}/restart`));
  parts.detach.addEventListener('click', () => sendAction(path, {}, 'DELETE'));
  container.append(element);
  return { element, parts };
}

function showConnection(pill, serverName, client) {
  pill.hidden = client === null;
  if (client)
    showPill(pill, `${serverName} ${client.connection}`, CONNECTION_TONES[client.connection]);
}

function showSections(bar, states) {
  bar.ariaLabel = `${states.filter(Boolean).length} of ${states.length} sections on`;
  bar.replaceChildren(
    ...states.map((state) =>
      Object.assign(document.createElement('span'), { className: state ? 'on' : '' }),
    ),
  );
}

function updateCard({ element, parts }, implement) {
  const [product] = implement.products;
  element.ariaLabel = implement.label;
  parts.label.textContent = implement.label;
  parts.address.textContent =
    implement.address === null ? 'Starting' : `Address ${implement.address}`;
  showConnection(parts.virtualTerminal, 'VT', implement.virtualTerminal);
  showConnection(parts.taskController, 'TC', implement.taskController);
  showSections(parts.sections, implement.sectionStates);
  parts.applicatorControls.hidden = !product;
  if (!product) return;
  parts.setpointRate.textContent = `${Math.round(product.setpointRate)} ${product.unit}`;
  parts.actualRate.textContent = `${Math.round(product.actualRate)} ${product.unit}`;
  parts.area.textContent = `${implement.totals.areaHa.toFixed(2)} ha`;
  showControlValue(parts.isRateHeld, product.heldRate !== null);
  showControlValue(parts.isManualMode, implement.isManualMode);
  showControlValue(parts.alarm, implement.panel?.alarmPriority);
}

/** Shows one card for each attached implement. */
export function showImplements(implementList) {
  for (const [id, { element }] of cardsById) {
    if (implementList.some((implement) => implement.id === id)) continue;
    element.remove();
    cardsById.delete(id);
  }
  for (const implement of implementList) {
    if (!cardsById.has(implement.id)) cardsById.set(implement.id, createCard(implement.id));
    updateCard(cardsById.get(implement.id), implement);
  }
}

/** Returns `baseId`, with a number if an attached implement already has that id. */
export function findFreeId(baseId) {
  let id = baseId;
  for (let number = 2; cardsById.has(id); number += 1) id = `${baseId}-${number}`;
  return id;
}

function readBase64(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Attaches one implement made of `files`: any number of .iop transfers and one .ddop. */
export async function attachFiles(files) {
  const listByExtension = (extension) =>
    files.filter(({ name }) => name.toLowerCase().endsWith(extension));
  const [descriptorBytes] = await Promise.all(listByExtension('.ddop').map(readBase64));
  const poolParts = await Promise.all(listByExtension('.iop').map(readBase64));
  const baseId = files[0].name
    .replace(/\.\w+$/, '')
    .replace(/[^\w-]/g, '_')
    .slice(0, 40);
  await sendAction('/implements', {
    kind: 'files',
    id: findFreeId(baseId),
    poolParts,
    descriptorBytes,
  });
}
