use crate::support::*;

/// A company with a record of every type. Its booking is assigned, in progress and tracked.
pub struct Fixture {
    pub operator: OperatorClient,
    pub driver: DriverClient,
    pub booking_id: Uuid,
    pub client_id: Uuid,
    pub payment_id: Uuid,
    pub batch_id: Uuid,
    pub expense_id: Uuid,
}

impl Fixture {
    pub async fn create(app: &TestApp) -> Self {
        let operator = app.sign_up_operator().await;
        let (driver, booking_id) = operator.create_assigned_driver().await;
        let booking_path = format!("/bookings/{booking_id}");
        operator.set_tracking(true).await;
        operator.set_status(booking_id, "in_progress").await;
        driver
            .post(&format!("{booking_path}/pings"), build_ping(json!({})))
            .await
            .expect_status(201);
        operator
            .upload_file(&format!("{booking_path}/documents/voucher"), PDF_CONTENT)
            .await
            .expect_status(200);
        operator.upload_file("/company/logo", PNG_CONTENT).await.expect_status(200);
        Self {
            client_id: operator.create_client(json!({})).await,
            payment_id: operator.create_payment(booking_id, 100).await,
            batch_id: operator
                .create_record("/payments/batch", build_batch(&[(booking_id, 100)]))
                .await,
            expense_id: operator.create_expense(json!({ "booking_id": booking_id })).await,
            operator,
            driver,
            booking_id,
        }
    }

    /// Fills a path template with this company's records.
    pub fn resolve_path(&self, template: &str) -> String {
        let id = match template.split("/{id}").next().unwrap() {
            "/clients" => self.client_id,
            "/drivers" => self.driver.driver_id,
            "/expenses" => self.expense_id,
            "/payments" => self.payment_id,
            "/payments/batch" => self.batch_id,
            _ => self.booking_id,
        };
        template.replace("{id}", &id.to_string()).replace("{kind}", "voucher")
    }
}
