<!doctype html>
<html>
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Parkward preview</title>
        <link rel="icon" href="data:," />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            input:focus,
            textarea:focus {
                outline: none;
            }

            /* As on a phone, a covered screen keeps its size and scroll offset. */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                content-visibility: hidden;
            }

            /* React Native reads textAlign "left" and "right" as the start and end edges. */
            [data-direction='ltr'] {
                --start-edge: left;
                --end-edge: right;
            }
            [data-direction='rtl'] {
                --start-edge: right;
                --end-edge: left;
            }
            [dir='auto'][style*='text-align: left'] {
                text-align: var(--start-edge) !important;
            }
            /* react-native-web ends the class name of textAlign "right" with this hash. */
            div[class*='-1ff274t'] {
                text-align: var(--end-edge) !important;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/preview.bundle?platform=web&dev=true&lazy=true"></script>
    </body>
</html>
