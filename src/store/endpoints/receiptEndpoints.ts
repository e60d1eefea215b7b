import {deleteUnusedPhotos} from '@useCases/receipts/deleteUnusedPhotos';
import type * as ScanModule from '@useCases/receipts/scanReceipt';

import {api, createQueryFn} from '../api';
import {isPhotoRetained} from '../retainedPhotos';

export const {useScanReceiptMutation, useDeleteUnusedPhotosMutation} = api.injectEndpoints({
  endpoints: build => ({
    scanReceipt: build.mutation({
      queryFn: createQueryFn(async (services, request: ScanModule.ScanRequest) => {
        // An inline require keeps the parser and the keyword tables out of start-up.
        const {scanReceipt}: typeof ScanModule = require('@useCases/receipts/scanReceipt');
        return scanReceipt(services, request);
      }),
    }),
    deleteUnusedPhotos: build.mutation({
      queryFn: createQueryFn(services => deleteUnusedPhotos(services, isPhotoRetained)),
    }),
  }),
});
