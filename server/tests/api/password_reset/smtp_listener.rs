//! A minimal SMTP server on loopback that hands each received message to the test.

use std::{io, time::Duration};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::mpsc::{self, UnboundedReceiver, UnboundedSender},
    time::timeout,
};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(Clone, Default)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    /// Headers and body.
    pub content: String,
}

impl ReceivedMail {
    pub fn find_code(&self) -> String {
        let (_, body) = self.content.split_once("\n\n").unwrap();
        let mut numbers = body.split(|character: char| !character.is_ascii_digit());
        numbers.find(|number| number.len() == 6).unwrap().to_owned()
    }
}

pub struct SmtpListener {
    pub url: String,
    receiver: UnboundedReceiver<ReceivedMail>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let (listener, url) = bind_socket().await;
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, receiver }
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        let mail = timeout(RECEIVE_TIMEOUT, self.receiver.recv()).await;
        mail.expect("no mail arrived").unwrap()
    }
}

/// Returns a socket that never sends a greeting by itself, and its SMTP URL.
pub async fn bind_socket() -> (TcpListener, String) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    (listener, url)
}

async fn serve_connection(
    stream: TcpStream,
    sender: UnboundedSender<ReceivedMail>,
) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = ReceivedMail::default();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            mail.recipients
                .push(recipient.trim_matches(['<', '>']).to_owned());
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.content.extend([&line, "\n"]);
            }
            sender
                .send(std::mem::take(&mut mail))
                .map_err(io::Error::other)?;
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
