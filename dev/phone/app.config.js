const createProductionConfig = require('@lapel/app/app.config');

/** The production configuration under its own name and id, so that both apps fit on one phone. */
module.exports = (context) => ({
    ...createProductionConfig(context, 'app.lapel.dev'),
    name: 'Lapel Dev',
    scheme: 'lapel-dev',
});
