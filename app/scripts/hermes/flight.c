// Moves a running program to the zone in DESTINATION when it asks about one marked second.
#define _GNU_SOURCE
#include <dlfcn.h>
#include <stdlib.h>
#include <time.h>

static const time_t LANDING = 2000000000;

struct tm *localtime_r(const time_t *when, struct tm *result) {
  struct tm *(*real)(const time_t *, struct tm *) = dlsym(RTLD_NEXT, "localtime_r");
  result = real(when, result);
  if (*when == LANDING) {
    setenv("TZ", getenv("DESTINATION"), 1);
    // Android's localtime_r does this on every call, and that of glibc does not.
    tzset();
  }
  return result;
}
