const createProductionConfig = require('@lapel/app/app.config');

/** The production configuration under its own name and id, so that both apps fit on one phone. */
module.exports = (context) => {
    const config = createProductionConfig(context);
    return {
        ...config,
        name: 'Lapel Dev',
        scheme: 'lapel-dev',
        ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
        android: { ...config.android, package: `${config.android.package}.dev` },
    };
};
