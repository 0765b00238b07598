export const TEST_PASSWORD = 'lapel-test-password';

/** The accounts that `npm run dev` seeds. */
export const TEST_LOGINS = {
    demo: { email: 'demo@lapel.test' },
    empty: { email: 'empty@lapel.test' },
};
