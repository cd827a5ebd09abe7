use crate::support::*;

const MEBIBYTE: usize = 1024 * 1024;

async fn create_voucher_path(operator: &OperatorClient) -> (Uuid, String) {
    let booking_id = operator.create_booking(json!({})).await;
    (booking_id, format!("/bookings/{booking_id}/documents/voucher"))
}

fn pad_content(content: &[u8], byte_count: usize) -> Vec<u8> {
    let mut padded = content.to_vec();
    padded.resize(byte_count, b' ');
    padded
}

#[sqlx::test]
async fn uploaded_document_downloads_unchanged(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (_, path) = create_voucher_path(&operator).await;

    operator.upload_file(&path, PDF_CONTENT).await.expect_status(200);

    let download = operator.get(&path).await;
    assert_eq!(download.headers["content-type"], "application/pdf");
    assert_eq!(download.content, PDF_CONTENT);
}

#[sqlx::test]
async fn second_upload_replaces_the_document(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let (booking_id, path) = create_voucher_path(&operator).await;
    operator.upload_file(&path, PDF_CONTENT).await.expect_status(200);

    let document = operator.upload_file(&path, b"%PDF-2").await.expect_status(200);

    assert_eq!(operator.get(&path).await.content, b"%PDF-2");
    assert_eq!(operator.get_booking(booking_id).await["documents"], json!([document]));
    assert_eq!(app.count_stored_files(), 1);
}

#[sqlx::test]
async fn document_kinds_are_separate(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (_, path) = create_voucher_path(&operator).await;

    operator.upload_file(&path, PDF_CONTENT).await.expect_status(200);

    operator.get(&path.replace("voucher", "contract")).await.expect_error(404, "not_found");
}

#[sqlx::test]
async fn upload_with_a_wrong_signature_keeps_the_previous_file(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let (_, path) = create_voucher_path(&operator).await;
    operator.upload_file(&path, PDF_CONTENT).await.expect_status(200);

    for content in [PNG_CONTENT, b"", b"%PD"] {
        operator.upload_file(&path, content).await.expect_field_error("file", "invalid_file");
    }

    assert_eq!(operator.get(&path).await.content, PDF_CONTENT);
    assert_eq!(app.count_stored_files(), 1);
}

#[sqlx::test]
async fn size_limits_are_exact(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;
    let (_, voucher_path) = create_voucher_path(&operator).await;

    for (path, content, max_bytes) in [
        (voucher_path.as_str(), PDF_CONTENT, 10 * MEBIBYTE),
        ("/company/logo", PNG_CONTENT, 5 * MEBIBYTE),
    ] {
        operator.upload_file(path, &pad_content(content, max_bytes)).await.expect_status(200);
        let response = operator.upload_file(path, &pad_content(content, max_bytes + 1)).await;
        assert_eq!(
            response.expect_error(413, "payload_too_large")["params"]["max_bytes"],
            max_bytes
        );
    }
}

#[sqlx::test]
async fn deleting_a_booking_removes_its_files(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    let (booking_id, path) = create_voucher_path(&operator).await;
    operator.upload_file(&path, PDF_CONTENT).await.expect_status(200);

    operator.delete(&format!("/bookings/{booking_id}")).await.expect_status(204);

    assert_eq!(app.count_stored_files(), 0);
}

#[sqlx::test]
async fn logo_url_changes_with_each_upload_and_serves_the_image(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    let first = operator.upload_file("/company/logo", PNG_CONTENT).await.expect_status(200);
    let second = operator.upload_file("/company/logo", PNG_CONTENT).await.expect_status(200);

    assert_ne!(first["logo_url"], second["logo_url"]);
    assert_eq!(operator.get(second["logo_url"].as_str().unwrap()).await.content, PNG_CONTENT);
}

#[sqlx::test]
async fn logo_must_be_a_png(pool: MySqlPool) {
    let (_app, operator) = start_operator(pool).await;

    operator
        .upload_file("/company/logo", b"<svg></svg>")
        .await
        .expect_field_error("file", "invalid_file");
}

#[sqlx::test]
async fn delete_logo_removes_the_file(pool: MySqlPool) {
    let (app, operator) = start_operator(pool).await;
    operator.upload_file("/company/logo", PNG_CONTENT).await.expect_status(200);

    let company = operator.delete("/company/logo").await.expect_status(200);

    assert_eq!(company["logo_url"], json!(null));
    assert_eq!(app.count_stored_files(), 0);
}
