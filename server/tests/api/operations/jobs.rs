use futures_util::future::join_all;
use trajeto_server::jobs::clear_expired_records;

use crate::support::*;

async fn start_with_queued_mail(pool: MySqlPool) -> (TestApp, OperatorClient) {
    let (app, operator) = start_operator(pool).await;
    operator
        .post("/auth/password-reset", json!({ "email": operator.email }))
        .await
        .expect_status(204);
    (app, operator)
}

#[sqlx::test]
async fn overlapping_mail_jobs_send_a_message_once(pool: MySqlPool) {
    let (app, _) = start_with_queued_mail(pool).await;

    join_all((0..8).map(|_| app.run_mail_job())).await;

    assert_eq!(app.smtp.get_mails().len(), 1);
    assert_eq!(app.count_rows("mail_outbox").await, 0);
}

#[sqlx::test]
async fn refused_mail_is_sent_once_its_retry_is_due(pool: MySqlPool) {
    let (app, _) = start_with_queued_mail(pool).await;
    app.smtp.set_refusing(true);
    app.run_mail_job().await;
    app.smtp.set_refusing(false);

    app.execute_sql("UPDATE mail_outbox SET next_attempt_at = next_attempt_at - INTERVAL 5 SECOND")
        .await;
    app.run_mail_job().await;

    assert_eq!(app.smtp.get_mails().len(), 1);
}

#[sqlx::test]
async fn refused_mail_is_not_retried_early(pool: MySqlPool) {
    let (app, _) = start_with_queued_mail(pool).await;
    app.execute_sql("UPDATE mail_outbox SET attempt_count = 8").await;
    app.smtp.set_refusing(true);
    app.run_mail_job().await;
    app.smtp.set_refusing(false);

    app.run_mail_job().await;

    assert!(app.smtp.get_mails().is_empty());
    assert_eq!(app.count_rows("mail_outbox").await, 1);
}

#[sqlx::test]
async fn mail_is_discarded_after_its_last_attempt(pool: MySqlPool) {
    let (app, _) = start_with_queued_mail(pool).await;
    app.execute_sql("UPDATE mail_outbox SET attempt_count = 12").await;
    app.smtp.set_refusing(true);

    app.run_mail_job().await;

    assert_eq!(app.count_rows("mail_outbox").await, 0);
}

#[sqlx::test]
async fn cleanup_removes_only_expired_sessions_and_codes(pool: MySqlPool) {
    let (app, operator) = start_with_queued_mail(pool).await;
    operator.create_invite(operator.create_driver(json!({})).await).await;
    app.execute_sql("UPDATE sessions SET expires_at = '2000-01-01'").await;
    app.execute_sql("UPDATE password_resets SET expires_at = '2000-01-01'").await;
    app.execute_sql("UPDATE drivers SET invite_expires_at = '2000-01-01'").await;
    let current = app.sign_up_operator().await;
    current.create_invite(current.create_driver(json!({})).await).await;
    current
        .post("/auth/password-reset", json!({ "email": current.email }))
        .await
        .expect_status(204);

    for result in join_all((0..4).map(|_| clear_expired_records(&app.state.pool))).await {
        result.unwrap();
    }

    for rows in ["sessions", "password_resets", "drivers WHERE invite_code IS NOT NULL"] {
        assert_eq!(app.count_rows(rows).await, 1, "{rows}");
    }
    current.get("/me").await.expect_status(200);
}
