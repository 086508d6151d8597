const port = process.env.RCT_METRO_PORT ?? 8081;

console.log(`Browser preview: http://localhost:${port}/preview.html`);
console.log(`With sample data: http://localhost:${port}/preview.html?scenario=sample\n`);
