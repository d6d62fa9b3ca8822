// Preloaded into a child process with --import. maxRSS is in kilobytes.
process.on('exit', () => console.log(`peakRssKilobytes=${process.resourceUsage().maxRSS}`));
