<!doctype html>
<title>Interval</title>
<script>
  new BroadcastChannel('interval.sign-in').postMessage(location.hash.slice(1));
  history.replaceState(null, '', location.pathname);
  close();
</script>
