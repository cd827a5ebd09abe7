use sqlx::{MySqlPool, mysql::MySqlConnectOptions};
use tokio::{
    io::copy_bidirectional,
    net::{TcpListener, TcpStream},
    sync::watch,
};

/// A TCP proxy in front of the test's database, which can drop and refuse connections.
pub struct DatabaseProxy {
    pub connect_options: MySqlConnectOptions,
    is_available: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(pool: &MySqlPool) -> Self {
        let options = (*pool.connect_options()).clone();
        let upstream_address = (options.get_host().to_owned(), options.get_port());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let connect_options = options.host("127.0.0.1").port(listener.local_addr().unwrap().port());
        let (is_available, availability) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(
                    client,
                    upstream_address.clone(),
                    availability.clone(),
                ));
            }
        });
        Self { connect_options, is_available }
    }

    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    upstream_address: (String, u16),
    mut availability: watch::Receiver<bool>,
) -> std::io::Result<()> {
    if !*availability.borrow_and_update() {
        return Ok(());
    }
    let mut upstream = TcpStream::connect(upstream_address).await?;
    client.set_nodelay(true)?;
    upstream.set_nodelay(true)?;
    tokio::select! {
        _ = availability.changed() => Ok(()),
        result = copy_bidirectional(&mut client, &mut upstream) => result.map(drop),
    }
}
