use proptest::{
    collection::{btree_map, vec},
    prop_oneof,
    strategy::{Strategy, ValueTree},
    test_runner::TestRunner,
};

use super::reference_model::*;
use crate::support::*;

const SEQUENCE_COUNT: usize = 16;
const OPERATION_COUNT: usize = 30;

fn build_operation_strategy() -> impl Strategy<Value = Operation> {
    // Round amounts often meet a balance exactly, and the extra cent just exceeds it.
    let amount =
        || (1..=6_i64, 0..4).prop_map(|(hundreds, draw)| hundreds * 100 + i64::from(draw == 0));
    let (booking, payment, month) = (|| 0..BOOKING_COUNT, || 0..8_usize, || 0..MONTHS.len());
    prop_oneof![
        8 => (booking(), amount(), month()).prop_map(|(booking, amount_cents, month)| {
            Operation::Pay { booking, amount_cents, month }
        }),
        4 => (btree_map(booking(), amount(), 1..=3), month()).prop_map(|(allocations, month)| {
            Operation::PayBatch { allocations: allocations.into_iter().collect(), month }
        }),
        6 => (payment(), amount(), month()).prop_map(|(payment, amount_cents, month)| {
            Operation::Edit { payment, amount_cents, month }
        }),
        4 => payment().prop_map(|payment| Operation::Void { payment }),
        4 => (booking(), 0..20_i64).prop_map(|(booking, hundreds)| {
            Operation::SetPrice { booking, price_cents: hundreds * 100 }
        }),
        1 => booking().prop_map(|booking| Operation::Cancel { booking }),
        1 => booking().prop_map(|booking| Operation::Delete { booking }),
    ]
}

/// A company on the server, whose records have the same indexes as the model's.
struct Company {
    operator: OperatorClient,
    booking_ids: Vec<Uuid>,
    payment_ids: Vec<Uuid>,
}

impl Company {
    async fn create(app: &TestApp) -> Self {
        let operator = app.sign_up_operator().await;
        let client_id = operator.create_client(json!({})).await;
        let mut booking_ids = Vec::new();
        for booking in 0..BOOKING_COUNT {
            let pickup_at = format!("{}-15T12:00:00Z", MONTHS[get_pickup_month(booking)]);
            let fields = json!({ "client_id": client_id, "pickup_at": pickup_at, "price_cents": INITIAL_PRICE_CENTS });
            booking_ids.push(operator.create_booking(fields).await);
        }
        Self { operator, booking_ids, payment_ids: vec![] }
    }

    async fn send_operation(&self, operation: &Operation) -> ApiResponse {
        let (operator, ids) = (&self.operator, &self.booking_ids);
        let set_date = |body, month: usize| {
            merge_fields(body, json!({ "paid_at": format!("{}-10", MONTHS[month]) }))
        };
        let get_path = |payment: usize| {
            format!("/payments/{}", self.payment_ids.get(payment).unwrap_or(&Uuid::nil()))
        };
        match *operation {
            Operation::Pay { booking, amount_cents, month } => {
                operator
                    .post("/payments", set_date(build_payment(ids[booking], amount_cents), month))
                    .await
            }
            Operation::PayBatch { ref allocations, month } => {
                let allocations: Vec<_> =
                    allocations.iter().map(|&(booking, cents)| (ids[booking], cents)).collect();
                operator.post("/payments/batch", set_date(build_batch(&allocations), month)).await
            }
            Operation::Edit { payment, amount_cents, month } => {
                operator
                    .put(&get_path(payment), set_date(build_payment_update(amount_cents), month))
                    .await
            }
            Operation::Void { payment } => operator.delete(&get_path(payment)).await,
            Operation::SetPrice { booking, price_cents } => {
                operator.patch_booking(ids[booking], json!({ "price_cents": price_cents })).await
            }
            Operation::Cancel { booking } => {
                operator.change_status(ids[booking], json!({ "status": "cancelled" })).await
            }
            Operation::Delete { booking } => {
                operator.delete(&format!("/bookings/{}", ids[booking])).await
            }
        }
    }

    /// Returns whether the server accepted the operation.
    async fn apply_operation(&mut self, operation: &Operation) -> bool {
        let response = self.send_operation(operation).await;
        assert!(matches!(response.status, 200 | 201 | 204 | 404 | 422), "{}", response.body);
        if response.status == 201 {
            let mut payments =
                response.body["payments"].as_array().cloned().unwrap_or(vec![response.body]);
            payments.sort_by_key(|payment| payment["booking_code"].to_string());
            self.payment_ids.extend(payments.iter().map(get_id));
        }
        response.status < 300
    }

    async fn assert_agreement(&self, model: &ReferenceModel) {
        let mut balances = model.list_balances();
        balances.sort_by_key(|&(booking, _)| get_pickup_month(booking));
        let balance_cents: Vec<i64> = balances.iter().map(|&(_, cents)| cents).collect();
        assert_eq!(
            self.operator.list_field("/bookings", "balance_due_cents").await,
            json!(balance_cents)
        );
        let open_balance_cents: i64 = balance_cents.iter().sum();
        assert_eq!(
            self.operator.list_field("/clients", "open_balance_cents").await,
            json!([open_balance_cents])
        );

        for (month, name) in MONTHS.into_iter().enumerate() {
            let summary = self.operator.get_summary(name).await;
            let in_month =
                balances.iter().filter(|&&(booking, _)| get_pickup_month(booking) == month);
            assert_eq!(summary["receivable_cents"], in_month.map(|&(_, cents)| cents).sum::<i64>());
            assert_eq!(summary["received_cents"], model.sum_received_cents(month));
        }
    }
}

#[sqlx::test]
async fn random_operations_agree_with_the_reference_model(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let strategy = vec(build_operation_strategy(), OPERATION_COUNT);
    let mut runner = TestRunner::deterministic();

    for sequence in 0..SEQUENCE_COUNT {
        let mut model = ReferenceModel::new();
        let mut company = Company::create(&app).await;
        for operation in strategy.new_tree(&mut runner).unwrap().current() {
            // Captured output, so a failure shows the operations that led to it.
            println!("sequence {sequence}: {operation:?}");
            assert_eq!(
                company.apply_operation(&operation).await,
                model.apply_operation(&operation)
            );
            company.assert_agreement(&model).await;
        }
    }
}
