<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Offangle</title>
        <link rel="icon" href="data:," />
    </head>
    <body>
        <p>Returning to Offangle…</p>
        <script>
            window.opener?.postMessage({ redirectUrl: window.location.href }, window.location.origin);
        </script>
    </body>
</html>
