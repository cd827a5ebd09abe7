use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, Ordering},
};

use mail_parser::MessageParser;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

impl ReceivedMail {
    pub fn get_reset_code(&self) -> String {
        let is_code =
            |line: &&str| line.len() == 8 && line.bytes().all(|byte| byte.is_ascii_digit());
        self.body.lines().find(is_code).expect("mail has no reset code").into()
    }
}

/// Speaks enough SMTP to receive mail from lettre.
#[derive(Clone, Default)]
pub struct SmtpServer {
    pub url: String,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
    is_refusing: Arc<AtomicBool>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server =
            Self { url: format!("smtp://{}", listener.local_addr().unwrap()), ..Self::default() };
        let acceptor = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(acceptor.clone().serve_connection(stream));
            }
        });
        server
    }

    pub fn get_mails(&self) -> Vec<ReceivedMail> {
        self.mails.lock().unwrap().clone()
    }

    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::SeqCst);
    }

    async fn serve_connection(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        if self.is_refusing.load(Ordering::SeqCst) {
            return writer.write_all(b"421 unavailable\r\n").await;
        }
        writer.write_all(b"220 ready\r\n").await?;
        let mut lines = BufReader::new(reader).lines();
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\r\n");
                }
                self.store_message(&message);
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }

    fn store_message(&self, source: &str) {
        let message = MessageParser::default().parse(source).unwrap();
        self.mails.lock().unwrap().push(ReceivedMail {
            recipient: message.to().unwrap().first().unwrap().address().unwrap().into(),
            subject: message.subject().unwrap().into(),
            body: message.body_text(0).unwrap().into(),
        });
    }
}
