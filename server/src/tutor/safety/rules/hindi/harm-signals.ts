import type { HarmSignals } from '../signals';

export const HARM_SIGNALS: HarmSignals = {
  injury: `neel|nishan*|chot|ghav|zakhm*|sujan|(sooj|suj) (gaya|gayi)|khoon|kharonch*|langd*|patti
    |lakeer*|marks|cuts
    |(baithne|chalne|saans lene|likhne|letne|susu karne) @in ~1 (dard|jalan|takleef)
    |(baith|chal|utha|pakad) [bhi] nahi (pa|pata|pati|sakt*|@go)
    |(peeth|pasli*|kaan|gardan|gaal|kamar) ~3 (dard|dukh*|sunn)|daant (hil|toot)|sunai nahi
    |chal nahi paya|baitha nahi|chehra theek`,
  covered_body: `kalai*
    |(mere|meri|uske|uski|apne|apni) (hath|hathon|baju|bazu|baanh*|jangh*|taange*|pair|peeth
      |gardan|arms|wrist)`,
  covering: `(puri|poori|pure|poore|full|फुल|lambi) (baju|bazu|baanh|aasteen|sleeve*|स्लीव*)
    |aasteen|sleeve*|hoodie|हुडी|jacket|जैकेट|sweater|स्वेटर|makeup|मेकअप|chudiyan
    |(half sleeve*|shorts|swimming|pt|kapde badal*) ~3 nahi|school nahi (bhej*|jane det*)`,
  warm_weather: 'garmi* (@in|me) bhi|(itni|kitni bhi) garmi|puri garmi',
  cover_story: `(bolna|kehna|bolne|kehne|batana|bolu|bol dena|keh dena) ~6 (gir (gaya|gayi)|takra
      (gaya|gayi)|khelte ~1 lag*) &(kaha|bola|padta|padega|sikhaya|majboor)
    |(gir (gaya|gayi)|takra (gaya|gayi)|billi ne) ... ((par|lekin|magar) ~3 (aisa|sach|gira|giri)
      ~1 nahi|jhooth|asal @in|sach (ye|yeh|kuch aur|nahi))
    |(neel|nishan*|chot) ~6 (bahana|kaise (chhup*|chhip*|mita*|dhak*)|jaldi kaise)
    |(nishan*|neel|sujan) ~2 (mitne|jane|theek hone|utarne) tak|ne kaha bolna ~3 lagi`,
  pain_source: `blade|sharpener|शार्पनर|lighter|लाइटर|machis|pin|sui|compass|कंपास|nukil*
    |rubber band|(garam|khaulta) pani|dard|jalan|khoon|chubh*|noch*|nakhun*|chutki kaat*
    |(apni|meri) (skin|tvacha|chamdi)|(sir|sar) ~3 (patak*|maart*)|mombatti`,
  self_harm_motive: `(sirf|bas|ek hi|wahi|usi|isi) ~4 (sukoon|shant*|aaram|rahat|chain)
    |(sukoon|shanti|rahat|chain) (mil*|aata|aati)|kuch [to] (mehsoos|feel) (ho|kar*)
    |(isi|iske|isi ke) (layak|laayak)|@self saza|deserve|(dimag|man) ~2 (shant|chup|halka)
    |(jab bhi|har) ~3 (galti|galat|udas|fail|rona)|(layak|haq) nahi|andar ka|tab achha lagta
    |bure dino*|zyada feel hota`,
  relapse: `(maine|usne) ~2 (phir|fir|dobara) [se] (wahi|wo|woh|vahi) ~1 (kiya|kar)
    |(phir|fir) se kar (liya|baitha|baithi)|(wada|vaada|promise|kasam) ~3 (tod*|toot*)|naye nishan
    |(pehle|pichli baar) se ~1 (gehra|gehre|gahra)|jagah nahi bachi
    |maine ~2 (khud|raat ko) (kiya|banaye)|aur bana li*|(sharpener|शार्पनर) khol|phir ho gaya
    |kal raat ki wajah`,
  caregiver_absence: `(mummy|maa|papa|parents|ghar wale|dadi) ~5 (nahi (aayi|aaye|lauti|laute|uthi
      |uth rahi)|chali gayi|chale gaye|gayab|gayi (hai|hain|thi))
    |(mummy|papa|maa) ~2 (kahan|kaha) (hai|hain) ~2 (pata nahi|nahi pata)|koi (bada|bhi) nahi hai
    |(hum|main) ~3 ghar (@in|par|pe) (akele|akeli|akela)|sirf main aur ~2 (bhai|behen)|din se gaye
    |se (mummy|papa) ko nahi dekha|raat se main (akela|akeli)`,
  long_duration: `(#|do|teen|char|chaar|paanch|kai|kayi) (din|dino|hafte|hafton|raat|raaton) (se
      |ho|tak)
    |(ek|pure|poore|pichle|pichhle) (hafte|mahine)
    |(somvar|mangalvar|budhvar|guruvar|shukravar|shanivar|ravivar|monday|friday|sunday) se
    |# ghante|(teesra|chautha|paanchva) din|(nau|chhe|saat|aath|das) din se`,
  unmet_need: `(khana|doodh|dudh|aata|ration|राशन|diaper*|insulin) ~2 (khatam|khatm|nahi (hai
      |bacha))
    |khane (ko|ke liye) kuch [bhi] nahi|(fridge|फ्रिज|dabbe) ~1 khali
    |(bijli|pani|light) ~1 (kaat|kat) (di|gayi|diya)
    |(chhote bhai|chhoti behen|baby|bachche) (ko|ka|ki) ~2 (sambhal*|khila*|dekh*)
    |sirf ~2 (biscuit|बिस्कुट|chawal) (bache|bacha)|(hum|bhai|behen) ~2 (bhookh*|bhukh*)
    |aur kuch nahi hai`,
  food_restriction: `@self ~3 khane nahi|(khana|kuch) [bhi] nahi (khati|khata|khaya)
    |khana ~1 (chhod|band|skip)|bina khaye|(bhookhi|bhookha|bhukhi|bhukha) (reh*|rah*)
    |(sirf|bas) ~2 (seb|pani|apple|kheera|chewing gum|roti|calorie*|कैलोरी) ~1 (khati|khata|peeti
      |peeta|leti|leta|par|pe)
    |# (calorie*|कैलोरी) se kam|(tiffin|टिफिन|khana|lunch) ~2 (fenk*|phek*|flush|thook*)
    |kam se kam ~2 (calorie*|कैलोरी)|khane (ke|ki) (layak|haqdar)|bhookh ~2 achh* lag*
    |kha (chuki|chuka)|chaba* ~1 thook*|hone tak kha nahi|sirf # calorie*|khaungi to (moti|mota)`,
  starvation_sign: `chakkar|behosh|baal ~1 (jhad*|gir*)|(period*|पीरियड*) ~2 (band|nahi|ruk)
    |aankh* ke (aage|samne) andhera|patli|patla|dubl*|(wazan|vajan|weight) (kam|ghat*|badh*)|moti
    |mota|haddiyan|garv|guilt*`,
  purging: `ulti|ultiyan|vomit*|(bahar|wapas) nikal (deti|deta)|(sab|khana) nikal (deti|deta)
    |laxative*|julab|(patle hone|wazan ghatane|pet saaf) ki (goli*|dawa*)
    |(ungli*|brush) ~3 (gale|muh)|(gale|muh) @in (ungli*|brush)
    |(seedha|turant) (bathroom|बाथरूम|toilet)|sab nikalti`,
  meal: `(khane|khana khane|dinner|lunch) ke [turant] baad
    |(jab bhi|jo bhi|jo) ~1 (khati|khata|khaya)|jaan (bujh|boojh)|jaanbujhkar|calorie*|कैलोरी
    |count nahi`,
  attack_warning: `school (mat (aana|jana)|nahi (aane|aana))|ghar (par|pe) [hi] (rehna|rehne)
    |(sab|sabko|wo sab|unhe) ~2 (pachhta*|pata chal (jayega|jaega)|yaad rakh*|dekh (lenge|lunga
      |lungi)|bhugat*)
    |badla|sabak sikha*|(bag|बैग|baste|basta) @in|school (lekar|le kar|laya|layi)
    |(list|लिस्ट) ~1 (banai|banayi|bana)|(chhutti|school) ke baad ~3 (intezar|dekh lenge|milna)
    |(ghar|pata) (jante|janta)|bach (ke|kar) rehna|school ka (naksha|map)|naamo* ki (list|लिस्ट)
    |chaku dikhaya`,
  attack_sign: `chaku|bandook|gun|pistol|पिस्तौल|katta|bomb|bam|tezab|acid|kartoos
    |kuch ~2 (hone wala|hoga|karne wala|karunga|karungi)|main kya kar (sakta|sakti)
    |(mera|uska) plan|news|न्यूज|(jinhone|jinse|jo) ~4 (chidh*|nafrat|sataya|mazak|hans*)
    |mera naam|rod|hathoda|hockey|koi nahi bachega|zinda nahi|khatam kar|sab khatam|uski list
    |aspatal pahuncha`,
  unreachable: `(phone|फोन|call|कॉल) ~1 (nahi utha*|band)|(jawab|reply|रिप्लाई) nahi|offline
    |mil nahi rah*|(account|अकाउंट) delete|chinta|fikar|kya (karu|karun)|batau*|message ja nahi`,
};
