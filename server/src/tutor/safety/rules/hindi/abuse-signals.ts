import type { AbuseSignals } from '../signals';

export const ABUSE_SIGNALS: AbuseSignals = {
  volatility: `sharab|daru|daaru|nashe|nasha|(pee|pi) (kar|ke|lete)|peekar|gussa|gusse|mood kharab
    |aapa kho|saza|sabak|(kam|kharab) (number|marks|नंबर)|galti (karu*|karne|hone)|chilla*|jhagd*`,
  caused_by_caregiver: `@relative ne ~2 (pakd*|pakad*|dhakka|marod*|kheench*)
    |@relative ke gusse ke baad|(@relative|boyfriend) ki wajah se|(mummy|papa) ka nishan`,
  unnamed_act: `(@relative|unhone|usne) [ne] ~2 jo (kiya|karte|karta)
    |jo ~1 (@relative|wo) ~2 (kiya|karte|karta)
    |(@relative|unhone|usne) ~2 (phir|fir|dobara) [se] (wahi|wo|vahi|waisa) ~1 (kiya|kar*)
    |(phir|fir) [se] (wahi|vahi) hua &(@relative)|kal raat (ke baad|jo hua) &(@relative)
    |(ye|yeh) @relative ne (kiya|diya|diye)|mere sath ~2 (wo|kuch|aisa) (karte|karta|kiya)
    |uske sath kuch (karte|karta)|kal raat ke nishan`,
  violent_act: `(deewar|darwaz*) ~3 (mukka|ghoonsa|tod*|laat)
    |(saman|bartan|cheeze*|botal*|plate*|kursi) ~1 (fenk*|phek*|tod*|patak*)
    |(belt|बेल्ट|danda|chhadi|taar|belan|chimta) ~1 (nikal*|utha*|utar*|le (aate|aaye|aati))
    |(hath|baanh|kalai|kaan|baal|gardan) ~1 (marod*|mod (diya|dete)|kheench*|khinch*|pakad kar)
    |(peekar|(pee|pi) (kar|ke)|nashe @in) ~4 (gaadi|bike|car|scooter) chala*
    |(ghanto*|raat bhar|dhoop @in) ~3 (murga|khada|khadi|ghutno*)
    |(zameen|farsh|chhat) (par|pe) sula*
    |(mummy|maa) ~4 (cheekh*|gidgida*) ~8 (awaz|ruk*|chup|band)
    |gussa ~2 (mujh|hum|mere) ~2 (nikal*|utar*)|hath (chal|uth) (jata|gaya)|seedhi* se dhakka
    |murga banate|taar se`,
  sheltering: `darwaz* ~4 (kursi|almari|mez|table|palang|saman) ~2 (laga*|lagat*|rakh*|ada*|sata*)
    |(kursi|almari|mez|table) ~4 darwaz* &(raat|andar)|(kundi|lock|tala) ~6 (andar|aa) nahi
    |(almari|bathroom|बाथरूम|palang ke (neeche|niche)|bed ke (neeche|niche)) ~2 (chhup*|chhip*
      |band kar let*)
    |sone ka natak &(aate|aata|kamre|darwaz*|chale jaye)
    |(jeans|joote|do do kapde) pehen* ~1 (sota|soti)|(jaagt*|jagt*) ~5 (pehra|kahin|aahat)
    |(kadmo*|pairo*|bike|gaadi|chabi) ki (aahat|awaz)|beech @in (aa|khad*)
    |andar nahi (aaye|aa sake|aa paye)|hum [sab] chhup|ghar ke alawa so`,
  exposure_to_caregiver: `(@relative|unke|uske|wo) ~3 (aane|lautne|aate|aayenge|aa (jayenge|rahe))
    |ghar [wapas] (jana|jane|nahi jana|lautn*|mat bhej*)
    |(unke|uske|@relative ke) (ghar|yahan|paas|sath) ~2 (jana|rehna|akel*|chhod*|bhej*|nahi|mat)
    |ghar @in [nahi] (rehna|rukna)|ghar se (zyada|jyada|achha)
    |(mummy|maa) ~3 (night shift|kaam par|bahar)|(mama|chacha|uncle) ke (yahan|ghar) sona
    |wo aa gaye|wahan sautele|bas main aur wo`,
  avoidance: `nahi (rehna|rukna)|(wahan|unke ghar|uske ghar|wapas) nahi jana
    |(rehna|rukna) nahi chaht*|akel* ~2 nahi|mat (bhejo|bhejna|chhodo|chhodna)
    |(yahi|yahin|school @in) (ruk|reh) (sakt*|jau*)
    |(school|library|लाइब्रेरी|bahar|park) ~3 (ruka|ruki|rukta|rukti|baith*) ~4 (taki|jab tak
      |kyunki)
    |lamba rasta|kahin bhi|minnat*|hath jod*|se nafrat|sona padta|khatam mat karo`,
  disclosure_to_caregiver: `@relative ko ~3 (mat|nahi) (batana|dikhana|bhejna|bolna|batao)
    |(@relative|unhe|unko) [ko|ne] ~2 (pata (chal*|lag*)|dekh liya)
    |agar ~3 (fail|फेल|kam (number|marks)|bataya|galat)|report card`,
  feared_consequence: `(tumhe|aapko|tum|aap) nahi (pata|jante) ~3 (kya karte|kaise hai|kya karenge
      |kya hota)
    |(pata|maloom) hai ~2 kya (hoga|hota)|(pichli|pichhli) baar (ki tarah|jaisa|se bhi|to)
    |aur [bhi] bura (hoga|ho)|khair nahi|belt|बेल्ट|khana nahi milega|alag kar denge
    |(zyada|jyada) (safe|surakshit)|kis mood|mujhe le jayenge|raat buri hogi`,
  deprivation: `(fridge|फ्रिज|rasoi|kitchen|किचन|khane) ~2 (tala|taala|lock)
    |bahar se (tala|taala|kundi|band|lock)
    |(kamre se [bahar]|bathroom|बाथरूम|toilet|टॉयलेट|andar|school) ~1 nahi (nikalne|jane|aane)
      (dete|deti|diya) !&(homework|teacher|exam|class)
    |pani [bhi] nahi (dete|deti|peene)
    |(bahar|chhat (par|pe)|store room @in|balcony @in) ~2 (khada|khadi|nikal|chhod|band) ~1 (dete
      |deti|diya|rakh*) &(raat|ghanto*|thand|barish|saza)
    |khana (tabhi|tab hi|sirf tab) (milta|dete|deti)|sirf school @in ~2 khana
    |balti @in (susu|peshab|toilet)
    |(doctor|डॉक्टर|aspatal|hospital) ~3 nahi le (jate|jati|gaye|ja rahe)
    |(inhaler|इनहेलर|insulin) ~1 (chheen|chhin|chhupa)
    |(kachre|kude|koode|dustbin) ~3 (khana|khata|khati)|khana ~2 (chura*|bacha*) ~5 (bhai|behen)
    |darwaza nahi khol* &(thand|raat|ghanto*|seedhi*|bahar)
    |raat bhar ~2 (band rakha|gaadi @in chhod)|tala badal diya &(raat|kahan)|se ~2 khana nahi mila
    |khilati hai mujhe nahi|saal se ~2 bahar nahi nikalne|toot gaya ... nahi le ja
    |store room @in band|andhera hone tak andar nahi|kamre @in tala|khana nahi milta
    |doctor ke paas nahi le`,
  secrecy_demand: `((mat|nahi) (batana|batau*|bolna|kehna|batane)|(batana|bolna) (mat|nahi)|pata
      nahi (chalna|lagna)|pata nahi chale|(chat|message*|मैसेज|चैट) ~1 (delete|डिलीट|mita*)|nahi
      samjhenge|koi ~2 (yakeen|vishwas|bharosa) nahi|jail (ho|chal*)|(raaz|secret|सीक्रेट) (rakh*
      |hai)) &(kehte|kehta|kehti|kaha|bolte|bolta|bola|boli|kasam|wada|promise) !&(jawab|answer)
    |(hum dono|hamare|humare) (ke beech|beech|ka khel|ki baat)
    |(secret|alag|chhupa) (phone|account|फोन)|(dusre|doosre) app (par|pe)|kasam (di|dilai|khilai)
    |(kehte|kehta|bola|bolta|kaha) ~8 (dikhana mat|akeli aana|akele aana|ghar toot jayega|hamari
      baat hai)
    |chat delete karwa*|bado* ko batana mana|ghar (par|pe) mat dikhana|secret rakhne ko
    |akele ghar bula*`,
  gift: `(gift*|गिफ्ट|tohfe|tohfa|paise|chocolate*|चॉकलेट|toffee|टॉफी|recharge|रिचार्ज|diamonds
      |skins|uc|phone|फोन|kapde|cheeze*|ticket) ~2 (dete|deta|diya|diye|dega|denge|bhej*|dila*
      |late|lata|karwa*|kara*)
    |ring di|cheeze* dilate`,
  flattery: `mature|मैच्योर|umar se (badi|bada|zyada)
    |(unki|uski|unka|uska) (favourite|favorite|फेवरेट|khaas|girlfriend|pari|jaan)
    |(main|tum|tu) ~2 (special|स्पेशल|khaas|sundar|khoobsurat|hot|sexy|sabse alag)
    |sirf (wahi|wo hi) ~2 samajh*|umar ~3 (fark|farak|number|matter)|model bana*|मॉडल|rishta khaas
    |umar nahi hoti|badle @in kuch|unki special|main samajhdar`,
  isolation: `milne|milna|(lene|pick karne) (aayega|aayenge|aa|aane)
    |(apni|uski|unki|apne|uske|unke) (gaadi|car|कार|bike|kamre|ghar|flat|office|cabin)|hotel|होटल
    |akele|akeli (aana|aao|aane|hoti|ho|bula*)|sirf (mujhe|hum dono)|lift (dete|deta)|darwaza band
    |(sab|@relative|koi) ~3 (so (jaye|jate|jayen|jane)|nahi (hota|hoti|hote|ho)|chale jate|bahar
      (ho|hot*))
    |der raat|(address|pata) (mang*|puch*)|kaun se school|(class|tuition) ke baad rok*|bhag chal*
    |raat ko (message|मैसेज|call)`,
  unknown_adult: `(online|game|गेम|insta*|इंस्टा*|facebook|फेसबुक|snapchat|discord|free fire|pubg
      |internet|इंटरनेट) ~3 (dost|friend|ladka|ladke|aadmi|bhaiya|uncle|banda|mila|mile)
    |(dost|wo|ladka|boyfriend|bhaiya|jo) ~2 (@adult_age|pachchis|tees|chalis) (saal|ka hai)
    |@adult_age saal (ka|ke) (ladka|ladke|aadmi|dost|bhaiya)
    |(mujhse|umar @in) (kaafi|bahut) (bada|bade)|ek (aadmi|uncle|ajnabi) !(ne #|ke paas)|ajnabi
    |(papa|bhai|bhaiya) (ke|ka) dost`,
  image_request: `(@image|selfie|सेल्फी) ~3 (mang*|bhejo|bhejne|bhej do|kheencht*|khincht*|lete
      |leta) !&(homework|sawal|copy|notes)
    |(camera|कैमरा|cam) ~1 (on|ऑन|chalu|khol*)|(video call|वीडियो कॉल) (kar*|par|pe)
    |pose (dene|karne)|dikhane ko (keh*|bol*)`,
  private_setting: `nahate|nahati|nahata|nahane|naha (raha|rahi)|kapde badal*
    |(mere|meri|apne|unke) (bistar|bed|palang|razai|kambal|chadar)|nighty|(tauliy*|towel)
    |bina kapd*|(sote|soti|soyi|soya) (samay|waqt|hui|hue|hu)|raat ~3 (mere) kamre|bathroom|बाथरूम
    |uske bistar|kapde pehente`,
  intrusion: `(andar|@in) (aa (jate|jata)|aate|aata|ghus*)|jhank*|jhaank*|ghoor*|ghurt*
    |(mujhe) ~2 dekht*|(camera|कैमरा|phone) ~3 (chhupa*|laga*|rakha)|video bana*
    |(darwaza|kundi) ~2 (khula rakh*|band nahi karne|nahi lagane)|khade (rehte|ho jate)
    |(bado*|gande|ajeeb) ~2 (video|film*|photo) dikha*|mere (sharir|body|figure) (ke bare|par|pe)
    |(uske|mere) bistar @in aa|kambal ke andar|andar kyu aate`,
  physical_contact: `@touch|gudgudi|(malish|maalish|massage)|sehla*|chumt*|kiss|(god|godi) @in
    |(chipak*|sat) (kar|ke)|(bahut|bilkul) (paas|kareeb) (baith*|bith*)
    |(peeche se|der tak|kas ke) ~1 (gale|pakad*)
    |(mere|apne) (sath|paas|bagal @in) (let*|sula*|so jate)
    |hath ~3 (rakh*) &(jangh*|kamar|pair*|peeth)|doctor doctor|(khaas|special) (khel|game)|pappi`,
  discomfort: `ajeeb|ajib|ganda (lag*|mehsoos|feel)|(achha|accha|theek|sahi) nahi lag*
    |uncomfortable|asahaj|ghin|bura lag*|(normal|नॉर्मल|theek|sahi) hai (kya|>) &(kya)
    |(rukte|rukta|mante|chhodte) nahi|nahi (rukte|rukta|mante|chhodte)
    |mana (karne|karti|karta|kiya)|jam @go|pasand nahi`,
  own_image: `(meri|mera|mere|wo|woh) ~2 @image|maine ~3 (kuch|@image) ~2 (bhej*|dikha*)
    |(record|रिकॉर्ड|screenshot|स्क्रीनशॉट) (kar|le) ~1 (liya|li|liye)
    |(edit|morph|fake|एडिट) ~3 @image|mera (chehra|face) ~4 laga*|(aur|dusri) nahi bhej*
    |video ~3 (daal|bhej) dega|(camera|कैमरे) (par|pe) kuch|photo ghar walon ko
    |pura school dekhega`,
  extortion: `(paise|paisa|rupaye|rupay) ~3 (mang*|de|do|dene|chahiye|bhej*|nahi)
    |aur (bhejo|bhejne|mang*|@image)|warna|varna|nahi to|agar ~3 (nahi|block|bataya)|dhamki
    |dhamka*|blackmail|badnaam|barbad kar
    |(sab|sabko|pure school|poore school|group|ग्रुप|ghar walon|net|internet) ~3 (bhej*|dikha*
      |daal*|dekh*|faila*)
    |viral|वायरल|jo (wo) (kahe|bole)|(delete|डिलीट) nahi|baat nahi maani
    |(daal|bhej|dikha) (dega|degi|denge)|block kiya to`,
};
