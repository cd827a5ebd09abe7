export const dashboard = {
  receivedIn: 'Received in {{month}}',
  receivable: 'Receivable',
  expenses: 'Expenses',
  shortcuts: {
    newBooking: 'New\nbooking',
    newClient: 'New\nclient',
    recordPayment: 'Record\npayment',
    recordExpense: 'Record\nexpense',
  },
  unpaid: '{{amount}} still unpaid',
  debtors_one: '1 client owes for past trips',
  debtors_other: '{{count}} clients owe for past trips',
  bookingsToday_zero: '0 bookings today',
  bookingsToday_one: '1 booking today',
  bookingsToday_other: '{{count}} bookings today',
  bookingsOn: 'Bookings on {{date}}',
  firstBookingTitle: 'Add your first booking',
  firstBookingMessage:
    "Save the trip and its price. You'll see here what has been paid and what is still due.",
  freeDayTitle: 'No trips today',
  freeDayMessage: 'Bookings with a pickup today appear here.',
};
