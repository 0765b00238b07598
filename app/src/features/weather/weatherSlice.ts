import { createSlice } from '@reduxjs/toolkit';

export const weatherSlice = createSlice({ name: 'weather', initialState: {}, reducers: {} });
