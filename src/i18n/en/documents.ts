export const documents = {
  shareDetails: 'Share\ndetails',
  generationFailed: "The PDF couldn't be created. Try again.",
  shareFailed: "The PDF couldn't be shared. Try again.",
  uploadFailed:
    'The PDF is on this phone, but no copy was saved to your account. Generate it again later.',
  bookingCode: 'Booking {{code}}',
  trip: 'Trip',
  pickupTime: 'Pickup time',
  driverPending: 'To be confirmed',
  driverPhone: "Driver's phone",
  driverVehicle: "Driver's vehicle",
  issuedOn: 'Issued on {{date}}',
  responsibility:
    'The provider, {{company}}, is solely responsible for this service. Trajeto only keeps records: it does not carry passengers, broker trips or set prices.',
  voucher: {
    generate: 'Generate\nvoucher',
    title: 'Booking voucher',
    fileName: 'Voucher',
    driverSection: 'Who will drive you',
    unavailableOffline:
      "Connect to generate this voucher. Your company's details aren't on this phone yet.",
  },
  contract: {
    generate: 'Generate\ncontract',
    title: 'Transfer contract',
    fileName: 'Contract',
    unavailableOffline:
      'Connect to generate this contract. Its latest payments or details may not be on this phone.',
    parties: 'Parties',
    provider: 'Provider',
    client: 'Client',
    documentId: 'Document ID: {{documentId}}',
    priceSection: 'Price and payments',
    paid: 'Amount paid',
    balanceDue: 'Balance due',
    paidOn: 'Paid on',
    paymentStatus: 'Payment status',
    paymentsAsOf: 'Payments as of {{date}}, {{time}}',
    terms: 'Terms',
    signatures: 'Signatures',
    acceptance:
      'The parties agree to the service, price and terms of booking {{code}} set out above.',
  },
};
