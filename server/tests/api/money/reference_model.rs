//! The money rules in their simplest form: no stored total, and every figure summed on demand.

pub const BOOKING_COUNT: usize = 4;
pub const MONTHS: [&str; 2] = ["2027-01", "2027-02"];
pub const INITIAL_PRICE_CENTS: i64 = 1_000;

/// `booking`, `payment` and `month` are indexes.
#[derive(Clone, Debug)]
pub enum Operation {
    Pay { booking: usize, amount_cents: i64, month: usize },
    PayBatch { allocations: Vec<(usize, i64)>, month: usize },
    Edit { payment: usize, amount_cents: i64, month: usize },
    Void { payment: usize },
    SetPrice { booking: usize, price_cents: i64 },
    Cancel { booking: usize },
    Delete { booking: usize },
}

#[derive(Clone, Copy)]
struct Booking {
    price_cents: i64,
    is_cancelled: bool,
    is_deleted: bool,
}

#[derive(Clone, Copy)]
struct Payment {
    booking: usize,
    amount_cents: i64,
    month: usize,
    is_voided: bool,
}

#[derive(Clone)]
pub struct ReferenceModel {
    bookings: [Booking; BOOKING_COUNT],
    payments: Vec<Payment>,
}

pub fn get_pickup_month(booking: usize) -> usize {
    booking % MONTHS.len()
}

impl ReferenceModel {
    pub fn new() -> Self {
        let booking =
            Booking { price_cents: INITIAL_PRICE_CENTS, is_cancelled: false, is_deleted: false };
        Self { bookings: [booking; BOOKING_COUNT], payments: vec![] }
    }

    /// Applies the operation if it is allowed and leaves no booking overpaid.
    pub fn apply_operation(&mut self, operation: &Operation) -> bool {
        let mut next = self.clone();
        let is_accepted = next.apply_unchecked(operation).is_some()
            && (0..BOOKING_COUNT)
                .all(|booking| next.sum_paid_cents(booking) <= next.bookings[booking].price_cents);
        if is_accepted {
            *self = next;
        }
        is_accepted
    }

    /// The balances of the bookings that exist, by index.
    pub fn list_balances(&self) -> Vec<(usize, i64)> {
        let existing = self.bookings.iter().enumerate().filter(|(_, booking)| !booking.is_deleted);
        existing
            .map(|(index, booking)| {
                (
                    index,
                    if booking.is_cancelled {
                        0
                    } else {
                        booking.price_cents - self.sum_paid_cents(index)
                    },
                )
            })
            .collect()
    }

    pub fn sum_received_cents(&self, month: usize) -> i64 {
        self.sum_payments(|payment| payment.month == month)
    }

    fn sum_paid_cents(&self, booking: usize) -> i64 {
        self.sum_payments(|payment| payment.booking == booking)
    }

    fn sum_payments(&self, is_included: impl Fn(&Payment) -> bool) -> i64 {
        self.payments
            .iter()
            .filter(|payment| {
                !payment.is_voided
                    && !self.bookings[payment.booking].is_deleted
                    && is_included(payment)
            })
            .map(|payment| payment.amount_cents)
            .sum()
    }

    fn apply_unchecked(&mut self, operation: &Operation) -> Option<()> {
        match *operation {
            Operation::Pay { booking, amount_cents, month } => {
                self.add_payment(booking, amount_cents, month)?
            }
            Operation::PayBatch { ref allocations, month } => {
                for &(booking, amount_cents) in allocations {
                    self.add_payment(booking, amount_cents, month)?;
                }
            }
            Operation::Edit { payment, amount_cents, month } => {
                let payment = self.find_payment(payment).filter(|payment| !payment.is_voided)?;
                (payment.amount_cents, payment.month) = (amount_cents, month);
            }
            Operation::Void { payment } => self.find_payment(payment)?.is_voided = true,
            Operation::SetPrice { booking, price_cents } => {
                self.find_booking(booking)?.price_cents = price_cents
            }
            Operation::Cancel { booking } => self.find_booking(booking)?.is_cancelled = true,
            Operation::Delete { booking } => self.find_booking(booking)?.is_deleted = true,
        }
        Some(())
    }

    fn add_payment(&mut self, booking: usize, amount_cents: i64, month: usize) -> Option<()> {
        self.find_booking(booking).filter(|booking| !booking.is_cancelled)?;
        self.payments.push(Payment { booking, amount_cents, month, is_voided: false });
        Some(())
    }

    fn find_booking(&mut self, index: usize) -> Option<&mut Booking> {
        Some(&mut self.bookings[index]).filter(|booking| !booking.is_deleted)
    }

    fn find_payment(&mut self, index: usize) -> Option<&mut Payment> {
        self.payments.get_mut(index).filter(|payment| !self.bookings[payment.booking].is_deleted)
    }
}
