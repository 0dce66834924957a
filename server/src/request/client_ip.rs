//! The address of the client behind any trusted proxies.

use std::{
    future::{Ready, ready},
    net::IpAddr,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header};
use anyhow::anyhow;
use ipnet::IpNet;

use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
};

/// The client's address for rate limits: an IPv4 address, or the /64 network of an IPv6 address.
pub struct ClientIp(pub IpAddr);

impl FromRequest for ClientIp {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let Some(peer) = request.peer_addr() else {
            return ready(Err(anyhow!("the connection has no peer address").into()));
        };
        let trusted_proxies = &AppState::from_request(request).trusted_proxies;
        let forwarded_addresses = request
            .headers()
            .get_all(header::X_FORWARDED_FOR)
            .flat_map(|value| value.to_str().unwrap_or_default().split(','));

        // Each proxy appends its peer, so only entries appended by a trusted proxy are reliable.
        let mut address = peer.ip().to_canonical();
        for entry in forwarded_addresses.rev() {
            let is_trusted = trusted_proxies
                .iter()
                .any(|network| network.contains(&address));
            match entry.trim().parse::<IpAddr>() {
                Ok(forwarded_address) if is_trusted => address = forwarded_address.to_canonical(),
                _ => break,
            }
        }
        let prefix_length = if address.is_ipv4() { 32 } else { 64 };
        ready(Ok(Self(
            IpNet::new_assert(address, prefix_length).network(),
        )))
    }
}
