import { createSlice } from '@reduxjs/toolkit';

export const outfitsSlice = createSlice({ name: 'outfits', initialState: {}, reducers: {} });
