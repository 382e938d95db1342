const PATH = '/settings/diagnostics';
const STALLED_TRANSFER = [
  { type: 'can', pgn: 60928, src: 200, dst: 255, data: '0200e0af008008a0' },
  { type: 'can', pgn: 51200, src: 200, dst: 38, data: '14d007000000e700' },
];

export const scenes = [
  {
    name: 'diagnostics-connected',
    path: PATH,
    async prepare({ page, simulator }) {
      await page.getByText('Tractor ECU').waitFor({ timeout: 30_000 });
      simulator.gateway.sendRawText('{"type":');
      STALLED_TRANSFER.forEach((frame) => simulator.gateway.sendRawText(JSON.stringify(frame)));
      await page.getByText('Transfer aborted').first().waitFor();
    },
  },
  { name: 'diagnostics-empty', path: PATH, options: { isConnected: false } },
];
