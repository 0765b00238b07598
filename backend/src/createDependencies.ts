import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Dependencies } from './createFunctions';
import { refusingReceiptVerifier } from './features/subscription/receiptVerifier';
import { createOnnxRuntime } from './infrastructure/onnxRuntime';
import { openMeteoProvider } from './infrastructure/openMeteoProvider';
import { smtpMailer } from './infrastructure/smtpMailer';

/** The production adapters. Every function runs this at start, so none may load anything large. */
export function createDependencies(): Dependencies {
    const app = initializeApp();
    return {
        firestore: getFirestore(app),
        auth: getAuth(app),
        getNow: Date.now,
        mailer: smtpMailer,
        receiptVerifier: refusingReceiptVerifier,
        weatherProvider: openMeteoProvider,
        modelRuntime: createOnnxRuntime((file) => join(__dirname, 'models', file.fileName)),
    };
}
