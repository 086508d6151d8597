module.exports = { name: 'Parkward', slug: 'parkward', platforms: ['ios', 'android'] };
