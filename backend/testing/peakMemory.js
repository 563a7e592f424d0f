// Preloaded into a server, so that it reports the most memory it has used each time a test moves its clock.
process.on('message', () => console.log(`peak memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`));
