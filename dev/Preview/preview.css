html,
body,
#root {
    height: 100%;
    margin: 0;
    background: #010214;
    overflow: hidden;
}

#root {
    display: flex;
    flex-direction: column;
    position: relative;
    max-width: 430px;
    margin: 0 auto;
}

/* Phones draw no focus outline around a text field; the field's own border shows focus. */
input,
textarea {
    outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
    field-sizing: content;
}

@font-face {
    font-family: HindVadodara-Regular;
    src: url('../../assets/fonts/HindVadodara-Regular.ttf');
}

@font-face {
    font-family: HindVadodara-Medium;
    src: url('../../assets/fonts/HindVadodara-Medium.ttf');
}

@font-face {
    font-family: HindVadodara-SemiBold;
    src: url('../../assets/fonts/HindVadodara-SemiBold.ttf');
}

@font-face {
    font-family: HindVadodara-Bold;
    src: url('../../assets/fonts/HindVadodara-Bold.ttf');
}
