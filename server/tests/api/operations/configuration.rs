use reqwest::Method;

use crate::support::*;

async fn read_startup_failure(pool: &MySqlPool, variable: &str, value: &str) -> String {
    let mut server = ServerProcess::spawn(&pool.connect_options(), &[(variable, value)]).await;
    assert!(!server.wait_for_exit().await.success());
    server.read_log()
}

#[sqlx::test]
async fn invalid_setting_is_named_without_its_secret(pool: MySqlPool) {
    for (variable, value) in [
        ("JWT_SECRET", "hunter2"),
        ("SMTP_URL", "ftp://user:hunter2@127.0.0.1"),
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1:port/trajeto"),
        ("CORS_ALLOWED_ORIGINS", "*"),
    ] {
        let log = read_startup_failure(&pool, variable, value).await;
        assert!(log.contains(variable) && !log.contains("hunter2"), "{log}");
    }
}

#[sqlx::test]
async fn unreachable_database_is_reported_with_its_address(pool: MySqlPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    proxy.set_available(false);
    let address = format!("127.0.0.1:{}", proxy.connect_options.get_port());

    let log = read_startup_failure(
        &pool,
        "DATABASE_URL",
        &format!("mysql://user:hunter2@{address}/trajeto"),
    )
    .await;

    assert!(log.contains(&address) && !log.contains("hunter2"), "{log}");
}

#[sqlx::test]
async fn preflight_allows_only_the_configured_origins(pool: MySqlPool) {
    const ALLOWED_ORIGIN: &str = "https://app.example.test";
    let app = TestApp::start_with(pool, |config| {
        config.cors_allowed_origins = vec![ALLOWED_ORIGIN.into()]
    })
    .await;
    let send_preflight = |origin: &str| {
        let request = app.create_signed_out_client().build_request(Method::OPTIONS, "/company");
        ApiResponse::receive(
            request.header("origin", origin).header("access-control-request-method", "PATCH"),
        )
    };

    let allowed = send_preflight(ALLOWED_ORIGIN).await.headers;
    let refused = send_preflight("https://other.example.test").await.headers;

    assert_eq!(allowed["access-control-allow-origin"], ALLOWED_ORIGIN);
    assert_eq!(
        allowed["access-control-allow-headers"],
        "authorization,content-type,accept-language"
    );
    assert!(!refused.contains_key("access-control-allow-origin"));
}
