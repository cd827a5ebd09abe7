use crate::support::*;

#[sqlx::test]
async fn valid_tax_id_is_stored_without_punctuation(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for (tax_id, expected) in [
        ("529.982.247-25", "52998224725"),
        ("11.444.777/0001-61", "11444777000161"),
        ("12.ABC.345/01DE-35", "12ABC34501DE35"),
        (" 12abc34501de35 ", "12ABC34501DE35"),
        ("", ""),
    ] {
        let response = operator.patch("/company", json!({ "tax_id": tax_id })).await;
        assert_eq!(response.expect_status(200)["tax_id"], expected);
    }
}

#[sqlx::test]
async fn invalid_tax_id_is_rejected(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    for tax_id in [
        "529.982.247-24",
        "111.111.111-11",
        "12.ABC.345/01DE-36",
        "00000000000000",
        "123",
        "5299822472*",
    ] {
        operator
            .patch("/company", json!({ "tax_id": tax_id }))
            .await
            .expect_field_error("tax_id", "invalid_tax_id");
    }
}

#[sqlx::test]
async fn patch_changes_only_the_fields_sent(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let profile =
        json!({ "contract_terms": "Terms", "pix_key": "pix@example.test", "address": "Rua A" });
    let before = operator.patch("/company", profile).await.expect_status(200);

    operator.set_tracking(true).await;

    assert_eq!(
        operator.get_json("/company").await,
        merge_fields(before, json!({ "tracking_enabled": true }))
    );
}

#[sqlx::test]
async fn null_clears_the_pix_key(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    operator.patch("/company", json!({ "pix_key": "pix@example.test" })).await.expect_status(200);

    let company = operator.patch("/company", json!({ "pix_key": null })).await.expect_status(200);

    assert_eq!(company["pix_key"], json!(null));
}

#[sqlx::test]
async fn longest_contract_terms_are_stored_whole(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let terms = "🚗".repeat(50_000);

    let company =
        operator.patch("/company", json!({ "contract_terms": terms })).await.expect_status(200);

    assert!(company["contract_terms"] == terms);
}
