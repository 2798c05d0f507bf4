// Preloaded into a server process to cause an uncaught exception on demand.
process.on('SIGUSR2', () => {
  throw new Error('Injected uncaught exception');
});
