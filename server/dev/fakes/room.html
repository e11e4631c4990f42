<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development room</title>
    <style>
      body { margin: 0; height: 100vh; display: flex; flex-direction: column; background: #121212; color: #fff; font-family: system-ui, sans-serif; }
      main { flex: 1; position: relative; margin: 0 12px; border-radius: 24px; background: radial-gradient(circle at 50% 40%, #1d3527, #171717 70%); }
      main, aside { display: grid; place-content: center; justify-items: center; }
      aside { position: absolute; top: 12px; right: 12px; width: 84px; height: 112px; border-radius: 16px; background: #2c2c2c; font-size: 24px; font-weight: 700; }
      #peer-initials { display: grid; place-content: center; width: 112px; height: 112px; border-radius: 50%; background: #22c55e; color: #06210f; font-size: 40px; font-weight: 700; }
      h1 { margin: 16px 20px 0; font-size: 20px; text-align: center; }
      footer { padding: 14px 20px; color: #a8a8a8; font-size: 13px; text-align: center; }
    </style>
  </head>
  <body>
    <main>
      <aside id="own-initials"></aside>
      <div id="peer-initials"></div>
      <h1 id="peer-name"></h1>
    </main>
    <footer>Development room: no audio or video is sent.</footer>
    <script>
      const parameters = new URLSearchParams(location.search);
      const getInitials = name => name.split(' ').slice(0, 2).map(word => word[0]).join('');
      document.getElementById('own-initials').textContent = getInitials(parameters.get('own'));
      document.getElementById('peer-initials').textContent = getInitials(parameters.get('peer'));
      document.getElementById('peer-name').textContent = parameters.get('peer');
    </script>
  </body>
</html>
