import { createSlice } from '@reduxjs/toolkit';

export const photosSlice = createSlice({ name: 'photos', initialState: {}, reducers: {} });
