import type { Translation } from '../../translation';
import type { rsa as english } from '../en/rsa';

export const rsa: Translation<typeof english> = {
  title: 'RSA',
  learningOnly: 'Solo per imparare',
  intro: {
    title: 'Un lucchetto che tutti possono chiudere',
    message:
      'Moltiplicare due numeri primi è facile; ritrovarli dal prodotto no. RSA ne ricava una chiave pubblica che chiude e una privata che apre. Crea una chiave per vedere ogni passo.',
  },
  source: {
    title: 'Crea una chiave',
    choice: 'Origine della chiave',
    random: 'Casuale',
    own: 'Con i miei numeri',
    size: 'Lunghezza di n in bit',
    generate: 'Genera una chiave',
    generating: 'Ricerca dei primi',
    p: 'Numero primo p',
    q: 'Numero primo q',
    e: 'Esponente pubblico e',
    ownHint: 'Numeri o espressioni, come 2^61-1 o nextprime(10^9), fino a {{bits}} bit ciascuno.',
    build: 'Costruisci la chiave',
    checking: 'Controllo dei numeri',
    use: 'Usa {{name}} = {{value}}',
    examples: 'Esempi svolti',
    textbook: 'Da manuale',
    paper: 'Articolo RSA, 1978',
    neverSaved: 'Le chiavi non vengono mai salvate. Non usarle per segreti veri.',
    ready: 'La chiave è pronta. n ha {{bits}} bit.',
  },
  problem: {
    tooLong: 'Supera i {{bits}} bit, il massimo per questo strumento.',
    belowTwo: 'Non è primo: il più piccolo numero primo è 2.',
    hasFactor: 'Non è primo: è divisibile per {{factor}}.',
    hasWitness:
      'Non è primo: non supera il test di Miller-Rabin con il testimone {{witness}}, mentre un primo lo supera con ogni base.',
    samePrime:
      'q deve essere diverso da p. Se fossero uguali, la radice quadrata di n svelerebbe p.',
    noExponent:
      'Con i primi 2 e 3, φ(n) vale 2 e tra 1 e 2 non c’è alcun esponente. Usa un primo più grande.',
    exponentTooSmall: 'L’esponente e deve essere maggiore di 1 e minore di φ(n).',
    exponentTooLarge: 'L’esponente e deve essere minore di φ(n) = {{phi}}.',
    sharedFactor:
      'MCD(e, φ(n)) = {{gcd}}, non 1: l’esponente ha un fattore in comune con φ(n) = {{phi}}, quindi nessun d può invertirlo. Il valore valido più vicino è {{suggestion}}.',
    empty: 'Prima scrivi qualcosa.',
    negative: 'RSA lavora sui numeri da 0 a n − 1, quindi il valore non può essere negativo.',
    notBelowN:
      'Troppo grande: qui ogni numero deve essere minore di n = {{n}}. Modulo n rimane solo il resto, quindi un numero più grande non si potrebbe recuperare. Usa un numero più piccolo o una chiave più lunga.',
    textTooLong:
      'Il testo può occupare al massimo {{bytes}} byte. Una lettera semplice ne usa uno, un’emoji almeno quattro.',
    tooManyBlocks: 'Sono più di {{blocks, grouped}} numeri.',
  },
  step: {
    skip: 'Vai a «Prova la chiave»',
    p: {
      title: 'Scegli un numero primo p',
      why: 'Tutta la chiave nasce da due numeri primi che solo il proprietario conosce. Si comincia da p.',
    },
    q: {
      title: 'Scegli un altro primo q',
      why: 'Deve essere diverso da p. In una chiave vera sono entrambi casuali e lunghi centinaia di cifre, così nessuno può indovinarli.',
    },
    n: {
      title: 'Moltiplicali: il modulo n',
      why: 'Tutti possono vedere n. Per moltiplicare basta un istante, ma nessuno conosce un modo rapido per risalire da un n grande a p e q.',
      working: 'La lunghezza della chiave',
      size: 'La lunghezza di una chiave è il numero di bit di n. Un prodotto ha tanti bit quanti i due fattori insieme, o uno in meno: qui {{p}} e {{q}} bit ne danno {{n}}.',
    },
    phi: {
      title: 'Calcola φ(n)',
      why: 'La funzione φ(n) di Eulero conta i numeri da 1 a n che non hanno fattori in comune con n. Le potenze modulo n si ripetono ogni φ(n) passi, e trovare φ(n) è difficile quanto trovare p e q.',
      working: 'Perché questa formula',
      count:
        'Tra i numeri da 1 a n ci sono q multipli di p e p multipli di q: solo questi hanno un fattore in comune con n. Toglili tutti, poi aggiungi 1, perché n è stato tolto due volte.',
    },
    e: {
      title: 'Scegli l’esponente pubblico e',
      why: 'Cifrare significa elevare il messaggio a questo esponente. Va bene ogni valore tra 1 e φ(n) senza fattori in comune con φ(n); altrimenti non si potrebbe tornare indietro.',
      working: 'Perché di solito si sceglie 65537',
      usual:
        '65537 è primo, quindi di rado ha fattori in comune con φ(n). In binario è 10000000000000001: per la potenza bastano 16 quadrati e una moltiplicazione.',
      redrawn_one:
        'La prima coppia di primi dava MCD(e, φ(n)) ≠ 1: è stata scartata e ne è stata estratta una nuova.',
      redrawn_other:
        'Le prime {{count}} coppie di primi davano MCD(e, φ(n)) ≠ 1: sono state scartate e ne è stata estratta una nuova.',
    },
    d: {
      title: 'Trova l’esponente privato d',
      why: 'd inverte l’esponente e: il loro prodotto, diviso per φ(n), dà resto 1. Lo trova l’algoritmo di Euclide esteso, ma solo se si conosce φ(n).',
    },
    check: {
      title: 'Verifica: e·d mod φ = {{remainder}}',
      why: 'Dunque e × d supera di 1 un multiplo di φ(n). Le potenze si ripetono ogni φ(n) passi, quindi applicare i due esponenti di seguito equivale a elevare a 1: si ritrova il messaggio.',
      working: 'La divisione per esteso',
      division: 'Chiama z il prodotto: φ(n) ci sta k volte, con il resto di 1.',
    },
    keys: {
      title: 'La coppia di chiavi',
      why: 'Dai la chiave pubblica a chiunque: serve a cifrare e a verificare le firme. Tieni per te quella privata: serve a decifrare e a firmare. Anche p, q e φ(n) restano segreti, perché da ciascuno si ricava d.',
      public: 'Chiave pubblica',
      private: 'Chiave privata',
    },
  },
  search: {
    working: 'Come è stato trovato {{name}}',
    checked: 'Come è stato controllato {{name}}',
    live: 'Ricerca di {{name}}',
    method:
      'Il punto di partenza, a, è un numero dispari casuale di {{bits}} bit, con i due bit più alti a 1 perché n abbia la lunghezza richiesta. Da lì sono stati provati i numeri dispari, uno dopo l’altro.',
    candidates: 'Candidati provati',
    sieved: 'Divisibili per un primo minore di {{limit, grouped}}',
    failed: 'Scartati da Miller-Rabin',
    passed: 'Ha superato le {{rounds}} prove',
    bound:
      'Ogni prova di Miller-Rabin sceglie una base a caso e controlla una proprietà che tutti i primi hanno. Un numero composto supera una prova al massimo una volta su quattro, quindi la probabilità che le superi tutte e {{rounds}} è meno di una su mille miliardi:',
    proved: 'Nessun primo più piccolo divide {{name}}, che quindi è certamente primo.',
    tested: '{{name}} non ha fattori piccoli e ha superato {{rounds}} prove di Miller-Rabin.',
    table: 'Tutti i candidati',
    ending: 'Termina in',
    outcome: 'Esito',
    factor: 'fattore',
    witness: 'testimone',
    prime: 'primo',
  },
  table: {
    row: 'Riga',
    block: 'Blocco',
    rowOf: 'Riga da svolgere, su {{total, grouped}}',
    blockOf: 'Blocco da seguire, su {{total, grouped}}',
    previous: 'Precedente: {{what}}',
    next: 'Seguente: {{what}}',
    range: 'Inserisci un numero da 1 a {{total, grouped}}.',
  },
  euclid: {
    working: 'La tabella di Euclide esteso',
    method:
      'Si parte da φ(n) e dall’esponente e. Ogni nuova riga è la penultima meno k volte l’ultima, con k il più grande possibile. Ci si ferma quando r è 1. In ogni riga vale:',
    given: 'Le prime due righe si limitano a scrivere in questa forma i due numeri di partenza.',
    quotient:
      'k è il quoziente intero tra il valore r della riga {{older}} e quello della riga {{newer}}.',
    last: 'L’ultima riga dice che y × e supera di 1 un multiplo di φ(n).',
    negative: 'Questo y è negativo. Sommare φ(n) non cambia nulla modulo φ(n), e dà d.',
    positive: 'Questo y è già compreso tra 0 e φ(n), quindi è proprio d.',
  },
  lambda: {
    working: 'Il tuo libro trova un altro d?',
    note: 'Gli standard come PKCS #1, e alcuni libri, usano la funzione λ(n) di Carmichael al posto di φ(n). È un divisore di φ(n), e le potenze si ripetono già ogni λ(n) passi.',
    smaller:
      'Si ottiene così un esponente più piccolo. Sono giusti entrambi: decifrano ogni messaggio allo stesso modo.',
    same: 'Per questa chiave i due metodi danno lo stesso d.',
  },
  trace: {
    working: 'Quadrati e moltiplicazioni',
    method:
      'La potenza intera non si calcola mai. Parti da 1 e leggi l’esponente {{exponent}} in binario, da sinistra. A ogni bit eleva al quadrato; se il bit è 1, moltiplica anche per {{base}}. Riduci ogni volta modulo n.',
    bit: 'Bit',
    squared: 'Quadrato',
    multiplied: 'Per {{base}}',
    zero: 'r è il risultato parziale. Questo bit è 0: basta elevarlo al quadrato.',
    one: 'r è il risultato parziale. Questo bit è 1: il suo quadrato, u, va poi moltiplicato.',
  },
  crt: {
    working: 'Più veloce: il teorema cinese del resto',
    prepare:
      'Il proprietario conosce p e q e può lavorare modulo ciascuno dei due, su numeri lunghi la metà: è da tre a quattro volte più veloce. Tre valori si preparano una volta sola per chiave:',
    two: 'Per il primo 2 l’esponente ridotto sarebbe 0, che sbaglia sui numeri pari; perciò si usa 1.',
    halves: 'Decifra modulo p e modulo q:',
    join: 'Unisci i due risultati nell’unico numero minore di n che ha entrambi i resti:',
  },
  try: {
    title: 'Prova la chiave',
    action: 'Che cosa provare',
    encrypt: 'Cifra',
    decrypt: 'Decifra',
    sign: 'Firma',
    break: 'Attacca',
    form: 'Tipo di messaggio',
    number: 'Numero',
    text: 'Testo',
    message: { number: 'Messaggio m', text: 'Messaggio' },
    cipher: { number: 'Messaggio cifrato c', text: 'Blocchi cifrati' },
    range: 'Un numero intero da 0 a n − 1.',
    sample: 'Ciao!',
    padding: {
      title: 'Il vero RSA usa il padding',
      message:
        'Qui lo stesso messaggio dà sempre lo stesso cifrato, quindi chiunque può verificare un’ipotesi, e 0 e 1 non cambiano affatto. I sistemi reali mescolano prima dei byte casuali (OAEP) e firmano un hash con padding (PSS).',
    },
  },
  encode: {
    title: 'Trasforma il testo in numeri',
    bytes_one:
      'Il testo si scrive in byte UTF-8, qui in esadecimale. Per restare sotto n, ogni blocco contiene un solo byte, letto come numero.',
    bytes_other:
      'Il testo si scrive in byte UTF-8, qui in esadecimale. Per restare sotto n, ogni blocco contiene fino a {{count}} byte, letti come un unico numero in base 256.',
    pieces:
      'Il testo si scrive in byte UTF-8. Questo n è troppo piccolo per contenere un byte, quindi ognuno viene diviso in blocchi di {{bits}} bit.',
    table: 'Blocchi del messaggio',
    utf8: 'UTF-8',
    bits: 'Bit',
  },
  encrypt: {
    action: 'Cifra e decifra',
    title: 'Cifra con la chiave pubblica',
    why: 'Può farlo chiunque, perché basta la coppia (n, e). Il risultato c è il messaggio cifrato.',
    quoted: '«{{text}}»',
    copyAll: 'Copia tutto il cifrato',
    same: 'Decifrando si ritrova {{message}}, il messaggio di partenza.',
    unchanged:
      'Cifrato, questo m resta uguale. Ogni chiave lascia invariati alcuni numeri, tra cui 0, 1 e n − 1.',
  },
  decrypt: {
    action: 'Decifra',
    listHint: 'Un numero per blocco, con uno spazio tra l’uno e l’altro.',
    title: 'Decifra con la chiave privata',
    why: 'Può farlo solo chi possiede d. Elevare a d annulla l’effetto dell’esponente e.',
    decode: 'Trasforma i numeri in testo',
    decodeWhy: 'Ogni numero si riscrive in byte, e i byte si leggono come UTF-8.',
    spells: 'Il testo è «{{text}}».',
    notText:
      'Questi numeri non formano un testo UTF-8. Forse il cifrato è incompleto, o è stato creato con un’altra chiave.',
  },
  sign: {
    title: 'Firma con la chiave privata',
    why: 'Solo chi possiede d può creare la firma s. Non nasconde nulla: viaggia accanto al messaggio e dimostra chi lo ha inviato.',
    verify: 'Verifica con la chiave pubblica',
    verifyWhy:
      'Chi riceve eleva s all’esponente e, poi confronta il risultato v con il messaggio arrivato. Prova a cambiare uno dei due.',
    action: 'Firma',
    received: { message: 'Messaggio ricevuto m', signature: 'Firma ricevuta s' },
    check: 'Verifica',
    tamper: 'Altera il messaggio',
    valid: 'Firma valida: restituisce proprio questo messaggio.',
    differs: 'Firma non valida: appartiene a un altro messaggio.',
    wrongLength: 'Firma non valida: non ha lo stesso numero di blocchi del messaggio.',
    block: 'Blocco {{block}} di {{total}}:',
  },
  break: {
    intro:
      'Un attaccante vede solo la coppia (n, e). Per ricostruire la chiave privata basta fattorizzare n, e questo n è abbastanza debole per provarci.',
    action: 'Viola questa chiave',
    running: 'Fattorizzazione di n',
    factor: 'Fattorizza n',
    trialDivision:
      'Dividendo n per i numeri primi, uno dopo l’altro, è emerso un fattore in {{time}}.',
    rho: 'Nessun primo minore di un milione divide n, quindi è subentrato il metodo rho di Pollard: percorre numeri modulo n finché due coincidono modulo un primo nascosto, che un MCD poi rivela. Ha impiegato {{time}}.',
    phiWhy: 'Noti i due primi, φ(n) non è più un segreto.',
    dWhy: 'Ora l’attaccante fa esattamente ciò che ha fatto il proprietario.',
    done: 'Chiave violata: questo è l’esponente privato d, ricavato dalla sola chiave pubblica.',
    tooLarge: 'Questa chiave è troppo grande per violarla qui',
    reason:
      'Le divisioni per tentativi e il metodo rho di Pollard finiscono in un attimo fino a un n di circa 80 bit. A rho servono tanti passi quanto la radice quadrata del primo più piccolo, cioè qui all’incirca:',
    steps: 'passi',
    rate: 'A un miliardo di passi al secondo ci vorrebbero circa:',
    years: 'anni',
    others:
      'Resistere qui non significa essere sicura. Metodi migliori violano 256 bit in pochi minuti e 512 bit in qualche ora, e nel 2020 sono caduti 829 bit. Le chiavi vere hanno almeno 2048 bit.',
    weak: 'Crea una chiave di 80 bit da violare',
  },
};
