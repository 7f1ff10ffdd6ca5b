import { defineRoute } from '../../http/defineRoute.ts';
import { buildBookingTable, buildImportTemplate } from './bookingTable.ts';
import { buildCustomerTable } from './customerTable.ts';
import { exportTable } from './exportTable.ts';
import { buildPaymentTable } from './paymentTable.ts';

export const clubExportRoutes = [
  defineRoute('GET /clubs/:clubId/import-template', {
    access: 'transferData',
    handler: (request) => exportTable(request, 'booking-template', buildImportTemplate),
  }),
  defineRoute('GET /clubs/:clubId/booking-export', {
    access: 'transferData',
    handler: (request) => exportTable(request, 'bookings', buildBookingTable),
  }),
  defineRoute('GET /clubs/:clubId/customer-export', {
    access: 'transferData',
    handler: (request) => exportTable(request, 'customers', buildCustomerTable),
  }),
  defineRoute('GET /clubs/:clubId/payment-export', {
    access: 'transferData',
    handler: (request) => exportTable(request, 'payments', buildPaymentTable),
  }),
];
