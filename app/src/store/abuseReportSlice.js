import { createSlice } from '@reduxjs/toolkit';

// The { kind, id } that a report is being written about, or null.
const slice = createSlice({
  name: 'abuseReport',
  initialState: null,
  reducers: {
    abuseReportOpened: (_, { payload }) => payload,
    abuseReportClosed: () => null,
  },
});

export const abuseReportReducer = slice.reducer;
export const { abuseReportOpened, abuseReportClosed } = slice.actions;

export const selectReported = (state) => state.abuseReport;
