import { resolveImplement } from '../../domain/implements/resolveImplement';
import { decodeName } from '../../isobus/network/isoName';
import { ClientState } from '../../isobus/taskController/createClientConnection';

const STATE_BY_CLIENT_STATE = {
  [ClientState.READY]: 'ready',
  [ClientState.LOST]: 'lost',
  [ClientState.ERROR]: 'error',
};

/** The TC connection decides where there is one, because sections and rates depend on it. */
function selectState({ record, workingSet, client, isLinkUp }) {
  if (!isLinkUp || (!client && !workingSet)) return 'offline';
  const hasTaskController = record.taskController !== null || client?.session || client?.errorCode;
  if (client && hasTaskController) return STATE_BY_CLIENT_STATE[client.state] ?? 'loading';
  const terminalState = workingSet?.state ?? 'connecting';
  if (terminalState === 'lost') return 'lost';
  return hasTaskController || terminalState === 'connecting' ? 'loading' : terminalState;
}

/** Returns the record, updated with what the implement's live connections report. */
export function updateRecord(record, { workingSet, client }) {
  const updated = { ...record };
  if (workingSet?.state === 'ready') {
    updated.virtualTerminal = {
      label: workingSet.label ?? null,
      objectPoolHash: workingSet.objectPoolHash ?? null,
    };
  }
  if (client?.state === ClientState.READY) {
    const { name: clientName, structureLabel, session } = client;
    updated.taskController = { clientName, structureLabel, profile: session.getProfile() };
  }
  return updated;
}

/** Describes an implement for the store, from its record and its VT and TC connections. */
export function describeImplement({ record, workingSet, client, isLinkUp, lookAheadS }) {
  const { id, edits, virtualTerminal, taskController } = record;
  const profile = taskController?.profile ?? null;
  const { deviceClass, identityNumber } = decodeName(id);
  const reportedLabel =
    profile?.label || workingSet?.label || virtualTerminal?.label || `ISOBUS ${identityNumber}`;
  const label = edits.label ?? reportedLabel;
  const state = selectState({ record, workingSet, client, isLinkUp });
  const resolved = resolveImplement({ id, profile, edits, lookAheadS });
  return {
    ...resolved,
    products: resolved.products.map((product) => ({ ...product, name: product.name || label })),
    id,
    wsName: id,
    label,
    reportedLabel,
    deviceClass,
    state,
    errorCode: state === 'error' ? (client?.errorCode ?? 'implements.objectPoolInvalid') : null,
    hasVirtualTerminal: virtualTerminal !== null || workingSet !== undefined,
    hasTaskController: taskController !== null,
    isInManualMode: state === 'ready' && Boolean(client?.session?.isInManualMode()),
    isRateInManualMode: state === 'ready' && Boolean(client?.session?.isRateInManualMode()),
    objectPoolHash: virtualTerminal?.objectPoolHash ?? null,
    // Only an implement that has once been ready has a record, which edits need.
    isStored: virtualTerminal !== null || taskController !== null,
    profile,
  };
}
