cmake_minimum_required(VERSION 3.13)
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# A .cpp file in this directory would replace React Native's OnLoad.cpp, hence the subdirectory.
add_library(timezonecache SHARED timezone/TimezoneCache.cpp)
target_compile_reactnative_options(timezonecache PRIVATE)
target_link_libraries(timezonecache jsi)
