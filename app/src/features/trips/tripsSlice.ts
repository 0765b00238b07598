import { createSlice } from '@reduxjs/toolkit';

export const tripsSlice = createSlice({ name: 'trips', initialState: {}, reducers: {} });
