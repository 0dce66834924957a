//! The server binary as a child process.

use std::{
    io::{BufRead, BufReader},
    process::{Child, Command, ExitStatus, Stdio},
    sync::{Arc, Mutex},
    thread::{self, JoinHandle},
};

use super::{TestClient, TestDatabase};

/// Dropping it kills the process with SIGKILL.
pub struct ServerProcess {
    pub client: TestClient,
    child: Child,
    log: Arc<Mutex<String>>,
    /// Drains the pipe, which would block the server once it is full.
    log_reader: Option<JoinHandle<()>>,
}

impl ServerProcess {
    pub fn spawn(database: &TestDatabase, variables: &[(&str, String)]) -> Self {
        let (reader, writer) = std::io::pipe().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_voice-do-server"))
            .env_clear()
            .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG")))
            .envs(database.list_server_variables())
            .envs(variables.iter().cloned())
            .stdin(Stdio::null())
            .stdout(writer.try_clone().unwrap())
            .stderr(writer)
            .spawn()
            .unwrap();
        let mut output = BufReader::new(reader);
        let base_url = (&mut output)
            .lines()
            .find_map(|line| Some(line.unwrap().split_once("listening on ")?.1.to_owned()))
            .expect("the server exited before it listened");
        let log = Arc::new(Mutex::new(String::new()));
        let shared_log = Arc::clone(&log);
        let log_reader = thread::spawn(move || {
            for line in output.lines() {
                shared_log.lock().unwrap().push_str(&(line.unwrap() + "\n"));
            }
        });
        Self {
            client: TestClient::new(base_url),
            child,
            log,
            log_reader: Some(log_reader),
        }
    }

    /// Returns what the server has written since it started to listen.
    pub fn read_log(&self) -> String {
        self.log.lock().unwrap().clone()
    }

    #[cfg(target_os = "linux")]
    pub fn read_resident_mebibytes(&self) -> u64 {
        let status = std::fs::read_to_string(format!("/proc/{}/status", self.child.id())).unwrap();
        let mut words = status.split_once("VmRSS:").unwrap().1.split_whitespace();
        words.next().unwrap().parse::<u64>().unwrap() / 1024
    }

    /// Sends SIGTERM, and returns the exit status and the complete log.
    pub fn terminate(mut self) -> (ExitStatus, String) {
        let command = format!("kill -TERM {}", self.child.id());
        Command::new("sh").args(["-c", &command]).status().unwrap();
        self.log_reader.take().unwrap().join().unwrap();
        (self.child.wait().unwrap(), self.read_log())
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
