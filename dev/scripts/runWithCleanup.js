/**
 * Runs a script's `main(addResource)`. Every resource (`{close}` or a promise of one) is closed
 * when `main` ends, fails or the process is interrupted; a failure prints its one-line message.
 */
export function runWithCleanup(main) {
  const resources = [];
  let isClosing = false;

  async function closeAndExit(exitCode) {
    if (isClosing) return;
    isClosing = true;
    await Promise.allSettled(resources.map(async (resource) => (await resource).close()));
    process.exit(exitCode);
  }

  function addResource(resource) {
    resources.push(resource);
    return resource;
  }

  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, () => closeAndExit(130));
  main(addResource).then(
    () => closeAndExit(process.exitCode ?? 0),
    (error) => {
      if (!isClosing) console.error(error.message);
      closeAndExit(1);
    },
  );
}
