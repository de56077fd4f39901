<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="color-scheme" content="light dark" />
		<meta name="theme-color" content="#f0f0f0" media="(prefers-color-scheme: light)" />
		<meta name="theme-color" content="#0f1419" media="(prefers-color-scheme: dark)" />
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icon-192.png" />
		<title>%WEB_TITLE%</title>
		<style id="expo-reset">
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				overscroll-behavior: none;
				background: light-dark(#f7f7f8, #1a1f25);
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Bu uygulama JavaScript gerektirir. This app needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
