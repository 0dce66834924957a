//! Makes glibc's allocator return large blocks to the operating system.

/// Above the size of a sync page, and below that of an Argon2 run or a long memo.
const LARGE_BLOCK_BYTES: libc::c_int = 2 * 1024 * 1024;

/// By default glibc raises its `mmap` threshold to the largest block that was freed. It then keeps
/// such blocks in fragmented heaps, where each sign-in can add 19 MiB for good.
pub fn configure_allocator() {
    for parameter in [libc::M_MMAP_THRESHOLD, libc::M_TRIM_THRESHOLD] {
        // SAFETY: `mallopt` takes two integers and only changes the allocator's settings.
        unsafe { libc::mallopt(parameter, LARGE_BLOCK_BYTES) };
    }
}
